import type { Answer, CalendarDate, InspectionKind } from '@/types/records';

import type { Question } from './checklists';

export interface ChecklistDraft {
  inspectionId: string;
  startedOn: CalendarDate;
  /** By question key. A "no" is stored only together with its defect or block. */
  answers: Record<string, Answer>;
  /** Stays true when the answer behind the block is changed. */
  hasRaisedBlock: boolean;
}

/** The question that was answered with "no", and the checklist that it belongs to. */
export interface Finding {
  kind: InspectionKind;
  inspectionId: string;
  questionKey: string;
  questionText: string;
  questionNumber: number;
}

export type FindingLink = Pick<Answer, 'defect_id' | 'event_id'>;

export function getChecklistDraftKey(kind: InspectionKind, scaffoldId: string): string {
  return `${kind}:${scaffoldId}`;
}

export function createChecklistDraft(inspectionId: string, today: CalendarDate): ChecklistDraft {
  return { inspectionId, startedOn: today, answers: {}, hasRaisedBlock: false };
}

/** An answer counts only for the wording that it was given to, since the site's template can change. */
export function findAnswer(answers: ChecklistDraft['answers'], question: Question): Answer | undefined {
  const answer = answers[question.key];
  return answer?.text === question.text ? answer : undefined;
}

export function listAnswers(answers: ChecklistDraft['answers'], questions: Question[]): Answer[] {
  return questions.flatMap((question) => findAnswer(answers, question) ?? []);
}

/** Searches after `afterKey` first, then from the start. */
export function findNextOpenQuestion(
  answers: ChecklistDraft['answers'],
  questions: Question[],
  afterKey?: string,
): Question | undefined {
  const startIndex = questions.findIndex((question) => question.key === afterKey) + 1;
  return [...questions.slice(startIndex), ...questions].find((question) => !findAnswer(answers, question));
}

export function setAnswers(
  answers: ChecklistDraft['answers'],
  questions: Question[],
  value: 'yes' | 'na',
): ChecklistDraft['answers'] {
  return { ...answers, ...Object.fromEntries(questions.map(({ key, text }) => [key, { key, text, value }])) };
}

export function clearAnswer(
  answers: ChecklistDraft['answers'],
  questionKey: string,
): ChecklistDraft['answers'] {
  const { [questionKey]: _clearedAnswer, ...otherAnswers } = answers;
  return otherAnswers;
}

export function applyFinding(
  draft: ChecklistDraft,
  { questionKey, questionText }: Finding,
  link: FindingLink,
  isNewBlock: boolean,
): ChecklistDraft {
  const answer: Answer = { key: questionKey, text: questionText, value: 'no', ...link };
  return {
    ...draft,
    answers: { ...draft.answers, [questionKey]: answer },
    hasRaisedBlock: draft.hasRaisedBlock || isNewBlock,
  };
}

/** Copies the findings that the Defect editor wrote into `stored`. */
export function mergeFindings<Draft extends ChecklistDraft>(draft: Draft, stored: ChecklistDraft): Draft {
  const findings = Object.entries(stored.answers).filter(([, answer]) => answer.value === 'no');
  return {
    ...draft,
    answers: { ...Object.fromEntries(findings), ...draft.answers },
    hasRaisedBlock: stored.hasRaisedBlock,
  };
}

export function countAnswers(answers: Answer[]): Record<Answer['value'], number> {
  const counts = { yes: 0, no: 0, na: 0 };
  for (const answer of answers) counts[answer.value] += 1;
  return counts;
}
