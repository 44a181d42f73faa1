import { appendSuggestion, createDefectSchema, type DefectValues, EMPTY_DEFECT } from './defectForm';

function listErrors(fields: Partial<DefectValues>): string[] {
  const values = { ...EMPTY_DEFECT, description: 'Tie loose', color: 'green', ...fields };
  return (
    createDefectSchema('2027-01-11')
      .safeParse(values)
      .error?.issues.map((issue) => issue.message) ?? []
  );
}

test.each<[string, Partial<DefectValues>, string[]]>([
  ['accepts a green defect without a photo', {}, []],
  ['refuses a red defect without a photo', { color: 'red' }, ['defects.errors.photoRequired']],
  ['accepts a yellow defect that is due today', { color: 'yellow', dueOn: '2027-01-11' }, []],
  [
    'refuses a due date in the past',
    { color: 'yellow', dueOn: '2027-01-10' },
    ['defects.errors.dueDateRequired'],
  ],
  ['refuses a description of spaces', { description: ' \n ' }, ['validation.required']],
  [
    'refuses a description of 4,001 characters',
    { description: 'ä'.repeat(4001) },
    ['validation.textTooLong'],
  ],
])('%s', (_name, fields, expectedErrors) => {
  expect(listErrors(fields)).toEqual(expectedErrors);
});

test.each([
  ['', 'Tie loose'],
  ['Lift 2, ', 'Lift 2. Tie loose'],
  ['Tie loose on lift 2', 'Tie loose on lift 2'],
])('adds a suggestion to "%s" once and keeps the typed text', (description, expected) => {
  expect(appendSuggestion(description, 'Tie loose')).toBe(expected);
});
