import { z } from 'zod';

import type { Answer, CalendarDate, Configuration, InspectionReason } from '@/types/records';

import { type ChecklistDraft, createChecklistDraft } from './checklistDraft';
import { hasNegativeAnswer, isDeadlineInRange } from './inspectionRules';
import { hasOpenRedDefect, type ScaffoldOverview } from './overview';
import { getConfiguration, isRelease, isSameConfiguration } from './scaffoldStatus';
import { optionalTextSchema, requiredNameSchema } from './textInput';

export const QUALIFIED_RESULTS = ['released', 'conditional', 'not_released'] as const;
export type QualifiedResult = (typeof QUALIFIED_RESULTS)[number];

export const INSPECTION_REASONS = [
  'initial',
  'recurring',
  'after_repair',
  'after_modification',
  'after_event',
] as const satisfies InspectionReason[];

export type ReleaseRestriction = 'open_red_defect' | 'block_raised' | 'configuration_changed' | 'no_answer';

export interface ResultContext {
  today: CalendarDate;
  restriction: ReleaseRestriction | null;
  /** The blocks that a release must tick. */
  blockIds: string[];
}

const resultFieldsSchema = z.object({
  tickedBlockIds: z.array(z.string()),
  result: z
    .enum(QUALIFIED_RESULTS)
    .nullable()
    .refine((result) => result !== null, 'inspections.errors.resultRequired'),
  /** Null follows `suggestReason`, which changes when a block arrives. */
  reason: z.enum(INSPECTION_REASONS).nullable(),
  /** Null stands for the default deadline, which moves with the date. */
  deadline: z.string().nullable(),
  remarks: optionalTextSchema,
  signatureName: requiredNameSchema,
});

export type ResultValues = z.input<typeof resultFieldsSchema>;
export type ValidResult = z.output<typeof resultFieldsSchema>;

export interface QualifiedDraft extends ChecklistDraft {
  /** What the inspector saw while answering. */
  configuration: Configuration;
  resultValues: ResultValues;
}

export function isResultOffered(result: QualifiedResult, restriction: ReleaseRestriction | null): boolean {
  if (restriction === null || result === 'not_released') return true;
  return restriction === 'no_answer' && result === 'conditional';
}

export function createResultSchema({ today, restriction, blockIds }: ResultContext) {
  return resultFieldsSchema.superRefine(({ result, remarks, deadline, tickedBlockIds }, context) => {
    function addIssue(field: keyof ResultValues, message: string): void {
      context.addIssue({ code: 'custom', path: [field], message });
    }

    if (!isResultOffered(result, restriction)) return addIssue('result', 'inspections.errors.resultRequired');
    if (result === 'conditional' && !remarks) addIssue('remarks', 'inspections.errors.conditionsRequired');
    if (result === 'not_released' && !remarks) addIssue('remarks', 'inspections.errors.refusalRequired');
    if (!isRelease(result)) return;
    if (deadline !== null && !isDeadlineInRange(deadline, today))
      addIssue('deadline', 'inspections.errors.deadlineRange');
    if (blockIds.some((id) => !tickedBlockIds.includes(id)))
      addIssue('tickedBlockIds', 'inspections.errors.ticksRequired');
  });
}

export function createQualifiedDraft(
  id: string,
  today: CalendarDate,
  scaffold: Configuration,
): QualifiedDraft {
  return {
    ...createChecklistDraft(id, today),
    configuration: getConfiguration(scaffold),
    resultValues: {
      tickedBlockIds: [],
      result: null,
      reason: null,
      deadline: null,
      remarks: '',
      signatureName: '',
    },
  };
}

/** A draft of an earlier day keeps its answers, but is decided and signed anew. */
export function resumeQualifiedDraft(draft: QualifiedDraft, today: CalendarDate): QualifiedDraft {
  if (draft.startedOn === today) return draft;
  return { ...draft, resultValues: { ...draft.resultValues, result: null, signatureName: '' } };
}

/** Returns the strongest reason that rules out a result, or null when all are offered. */
export function findReleaseRestriction(
  overview: ScaffoldOverview,
  draft: Pick<QualifiedDraft, 'hasRaisedBlock' | 'configuration'>,
  answers: Answer[],
): ReleaseRestriction | null {
  if (hasOpenRedDefect(overview)) return 'open_red_defect';
  if (draft.hasRaisedBlock) return 'block_raised';
  if (!isSameConfiguration(draft.configuration, overview.scaffold)) return 'configuration_changed';
  return hasNegativeAnswer(answers) ? 'no_answer' : null;
}

/** An open red defect cannot be acknowledged, so it is left out. */
export function listBlocksToTick({ blockingEvents, blockingDefects }: ScaffoldOverview) {
  return { events: blockingEvents, defects: blockingDefects.filter((defect) => defect.status === 'closed') };
}

export function suggestReason(overview: ScaffoldOverview): InspectionReason {
  const { decidingInspection, blockingEvents, blockingDefects, scaffold } = overview;
  if (decidingInspection === null) return 'initial';
  const isModified =
    blockingEvents.some((event) => event.kind === 'modification') ||
    !isSameConfiguration(decidingInspection.configuration, scaffold);
  if (isModified) return 'after_modification';
  if (blockingEvents.some((event) => event.kind !== 'manual_block')) return 'after_event';
  const wasUnusable =
    blockingDefects.length > 0 || blockingEvents.length > 0 || !isRelease(decidingInspection.result);
  return wasUnusable ? 'after_repair' : 'recurring';
}
