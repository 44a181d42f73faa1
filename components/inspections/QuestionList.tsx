import { findAnswer } from '@/domain/checklistDraft';
import type { Question } from '@/domain/checklists';
import type { Checklist } from '@/hooks/useChecklist';

import { QuestionCard } from './QuestionCard';

type QuestionListProps = {
  checklist: Pick<Checklist, 'draft' | 'questions' | 'answerQuestion' | 'scroll'>;
  /** All of the checklist's questions, or those of one section. */
  questions: Question[];
};

export function QuestionList({ checklist, questions }: QuestionListProps) {
  return questions.map((question) => (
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
