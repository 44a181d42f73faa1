import { compareNames, optionalNameSchema, requiredNameSchema, requiredTextSchema } from './textInput';

test.each([
  ['stray spaces', '  North \n façade ', 'North façade'],
  ['a decomposed umlaut', 'Kru\u0308ger', 'Krüger'],
  ['characters that PostgreSQL cannot store', 'a\u0000b\ud83d', 'ab'],
  ['an emoji', 'Gerüst 🚧', 'Gerüst 🚧'],
])('cleans a name with %s', (_name, input, expected) => {
  expect(requiredNameSchema.parse(input)).toBe(expected);
});

test('refuses a name of only spaces', () => {
  expect(requiredNameSchema.safeParse('  ').error?.issues).toMatchObject([
    { message: 'validation.required' },
  ]);
});

test('turns an empty optional name into null', () => {
  expect(optionalNameSchema.parse(' ')).toBeNull();
});

test.each([
  [4000, true],
  [4001, false],
])('accepts a text of %i emoji: %s', (count, isAccepted) => {
  expect(requiredTextSchema.safeParse('🚧'.repeat(count)).success).toBe(isAccepted);
});

test('sorts names in natural order', () => {
  expect(['Haus 10', 'Zaun', 'Haus 2', 'Äußeres'].sort(compareNames)).toEqual([
    'Äußeres',
    'Haus 2',
    'Haus 10',
    'Zaun',
  ]);
});
