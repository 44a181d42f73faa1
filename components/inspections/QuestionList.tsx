import { useDeferredValue } from 'react';

import { findAnswer } from '@/domain/checklistDraft';
import type { Question } from '@/domain/checklists';
import type { Checklist } from '@/hooks/useChecklist';

import { QuestionCard } from './QuestionCard';

type QuestionListProps = {
  checklist: Pick<Checklist, 'draft' | 'questions' | 'answerQuestion' | 'scroll'>;
  /** All of the checklist's questions, or those of one section. */
  questions: Question[];
};

/** These fill the screen. The others are rendered once it is shown. */
const INITIAL_QUESTION_COUNT = 5;

export function QuestionList({ checklist, questions }: QuestionListProps) {
  const renderedCount = useDeferredValue(checklist.questions.length, INITIAL_QUESTION_COUNT);
  const renderedQuestions = questions.filter(
    (question) => checklist.questions.indexOf(question) < renderedCount,
  );
  return renderedQuestions.map((question) => (
    <QuestionCard
      key={question.key}
      question={question}
      number={checklist.questions.indexOf(question) + 1}
      answer={findAnswer(checklist.draft.answers, question)}
      onAnswer={checklist.answerQuestion}
      registerRow={checklist.scroll.registerRow}
    />
  ));
}
