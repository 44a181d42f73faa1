import { codeFormSchema, passwordFormSchema, signInFormSchema } from './accountForms';

const emailSchema = signInFormSchema.shape.email;
const passwordSchema = passwordFormSchema.shape.new_password;

test('trims an address and lowers its case', () => {
  expect(emailSchema.parse('  Jana.O’Neil@Weber-Bau.DE\n')).toBe('jana.o’neil@weber-bau.de');
});

test.each(['jana', 'jana@weber', 'jana @weber.de', 'jana@weber,de', 'a@b.de, c@d.de'])(
  'refuses the address %j',
  (email) => {
    expect(emailSchema.safeParse(email).error?.issues[0]?.message).toBe('auth.validation.emailInvalid');
  },
);

test.each([
  ['9 characters', 'x'.repeat(9), 'auth.validation.passwordTooShort'],
  ['10 characters', 'x'.repeat(10), undefined],
  ['72 bytes', 'ä'.repeat(36), undefined],
  ['74 bytes', 'ä'.repeat(37), 'auth.validation.passwordTooLong'],
])('validates a password of %s', (_description, password, expectedMessage) => {
  expect(passwordSchema.safeParse(password).error?.issues[0]?.message).toBe(expectedMessage);
});

test('ignores case, spaces and dashes in a code', () => {
  expect(codeFormSchema.parse({ code: ' 7k2m-9xq4 – b3tz ' })).toEqual({ code: '7K2M9XQ4B3TZ' });
});

test('refuses a code with a missing character', () => {
  expect(codeFormSchema.safeParse({ code: '7K2M-9XQ4-B3T' }).success).toBe(false);
});
