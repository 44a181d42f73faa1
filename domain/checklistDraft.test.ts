import { findNextOpenQuestion, listAnswers, setAnswers } from './checklistDraft';
import { getDailyQuestions } from './checklists';

const questions = getDailyQuestions(null, 'en');

test('does not count an answer whose question was reworded', () => {
  const answers = setAnswers({}, questions, 'yes');
  const reworded = questions.map((question, index) =>
    index === 0 ? { ...question, text: 'Gate locked?' } : question,
  );

  expect(listAnswers(answers, reworded)).toHaveLength(questions.length - 1);
});

test('finds the next open question after the one just answered', () => {
  const answers = setAnswers({}, questions.slice(3, 5), 'yes');

  expect(findNextOpenQuestion(answers, questions, questions[3]?.key)).toBe(questions[5]);
});

test('returns to a skipped question after the last one', () => {
  const answers = setAnswers({}, questions.slice(1), 'yes');

  expect(findNextOpenQuestion(answers, questions, questions.at(-1)?.key)).toBe(questions[0]);
});
