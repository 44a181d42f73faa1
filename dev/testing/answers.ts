import type { Question } from '@/domain/checklists';
import type { Answer } from '@/types/records';

export function answerYes(questions: Question[]): Answer[] {
  return questions.map(({ key, text }) => ({ key, text, value: 'yes' }));
}
