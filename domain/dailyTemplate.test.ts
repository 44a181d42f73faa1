import { DEFAULT_DAILY_TEMPLATE } from './checklists';
import { createQuestionFormSchema, moveQuestion, setQuestionText, toStoredTemplate } from './dailyTemplate';

const ITEMS = ['a', 'b', 'c'].map((key) => ({ key, text: `${key}?` }));

test('appends a question with an unknown key', () => {
  expect(setQuestionText(ITEMS, 'd', 'Lit?', 'en')).toEqual([...ITEMS, { key: 'd', text: 'Lit?' }]);
});

test('rewords a question at its index', () => {
  expect(setQuestionText(ITEMS, 'b', 'Lit?', 'en').map((item) => item.text)).toEqual(['a?', 'Lit?', 'c?']);
});

test('keeps a default question translatable when its wording is unchanged', () => {
  const text = 'All feet stand firmly on their sole boards?';

  expect(setQuestionText(DEFAULT_DAILY_TEMPLATE, 'base_stable', text, 'en')).toEqual(DEFAULT_DAILY_TEMPLATE);
});

test.each([
  [0, 1, 'bac'],
  [2, 1, 'acb'],
])('moves a question from index %i to %i', (fromIndex, toIndex, expectedKeys) => {
  expect(
    moveQuestion(ITEMS, fromIndex, toIndex)
      .map((item) => item.key)
      .join(''),
  ).toBe(expectedKeys);
});

test('stores the default template as null', () => {
  expect(toStoredTemplate([...DEFAULT_DAILY_TEMPLATE])).toBeNull();
});

test('stores default questions in another order', () => {
  const reordered = moveQuestion(DEFAULT_DAILY_TEMPLATE, 0, 1);

  expect(toStoredTemplate(reordered)).toEqual(reordered);
});

test.each([
  ['blank', ' \n ', 'validation.required'],
  ['repeated', ' netting  INTACT? ', 'settings.template.duplicate'],
  ['overlong', 'x'.repeat(201), 'validation.nameTooLong'],
])('refuses a %s question', (_description, text, expectedMessage) => {
  const { error } = createQuestionFormSchema(['Netting intact?']).safeParse({ text });

  expect(error?.issues[0]?.message).toBe(expectedMessage);
});
