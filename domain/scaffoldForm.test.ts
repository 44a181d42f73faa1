import { getScaffoldFormDefaults, type ScaffoldFormInput, scaffoldFormSchema } from './scaffoldForm';

function parseForm(fields: Partial<ScaffoldFormInput>) {
  const defaults = getScaffoldFormDefaults(null, '2027-01-11', String);
  return scaffoldFormSchema.safeParse({ ...defaults, label: 'North façade', scaffold_class: 3, ...fields });
}

function listErrors(fields: Partial<ScaffoldFormInput>): string[] | undefined {
  return parseForm(fields).error?.issues.map((issue) => issue.message);
}

test('needs only a label and a class', () => {
  expect(parseForm({}).data).toMatchObject({ load_kn_m2: null, location_text: '', erected_on: '2027-01-11' });
});

test('asks for a class also when a load is present', () => {
  expect(listErrors({ scaffold_class: null, load_kn_m2: '2' })).toEqual(['scaffolds.editor.classRequired']);
});

test.each([
  ['1,5', 1.5],
  [' 1.50 ', 1.5],
  [',75', 0.75],
  ['2,', 2],
])('reads the load "%s" as %d', (load_kn_m2, expectedLoad) => {
  expect(parseForm({ load_kn_m2 }).data?.load_kn_m2).toBe(expectedLoad);
});

test.each(['0', '-1', 'abc', '1,5,0', '1e0', '1.500', ','])('refuses the load "%s"', (load_kn_m2) => {
  expect(listErrors({ load_kn_m2 })).toEqual(['scaffolds.editor.loadInvalid']);
});

test('refuses a load above its class', () => {
  expect(listErrors({ load_kn_m2: '2,01' })).toEqual(['scaffolds.editor.loadTooHigh']);
});

test.each(['+49 (0)221 12 34-56', '0221/123456'])('accepts the phone number "%s"', (erector_phone) => {
  expect(listErrors({ erector_phone })).toBeUndefined();
});

test.each(['ask Klaus', '0221 1234 or 0171 5678', '--'])('refuses the phone number "%s"', (erector_phone) => {
  expect(listErrors({ erector_phone })).toEqual(['scaffolds.editor.phoneInvalid']);
});
