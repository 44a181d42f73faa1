import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import { getDefaultDeadline } from '@/domain/inspectionRules';
import type { ScaffoldOverview } from '@/domain/overview';
import {
  createResultSchema,
  findReleaseRestriction,
  isResultOffered,
  listBlocksToTick,
  type QualifiedDraft,
  suggestReason,
  type ValidResult,
} from '@/domain/qualifiedInspection';
import { isRelease } from '@/domain/scaffoldStatus';
import type { InspectionInput, QualifiedInspectionInput } from '@/services/inspectionService';

import type { Checklist } from './useChecklist';
import { useFormChanges } from './useFormChanges';
import { useToday } from './useSnapshot';

export type Decision = Omit<QualifiedInspectionInput, Exclude<keyof InspectionInput, 'remarks'>>;

/** The result step's form. Its rules follow `overview`, so a block that arrives applies at once. */
export function useResultForm(overview: ScaffoldOverview, checklist: Checklist<QualifiedDraft>) {
  const today = useToday();
  const restriction = findReleaseRestriction(overview, checklist.draft, checklist.answers);
  const blocks = listBlocksToTick(overview);
  const blockIds = [...blocks.events, ...blocks.defects].map((block) => block.id);
  const form = useForm({
    defaultValues: checklist.draft.resultValues,
    // The form would focus in mount order, and the ticks mount last when a block arrives.
    shouldFocusError: false,
    resolver: zodResolver(createResultSchema({ today, restriction, blockIds })),
  });
  useFormChanges(form.subscribe, (resultValues) => checklist.updateDraft({ resultValues }));

  const [chosenResult, chosenReason, chosenDeadline] = useWatch({
    control: form.control,
    name: ['result', 'reason', 'deadline'],
  });
  const result = chosenResult && isResultOffered(chosenResult, restriction) ? chosenResult : null;
  const reason = chosenReason ?? suggestReason(overview);
  const deadline = chosenDeadline ?? getDefaultDeadline(today);

  function buildDecision(values: ValidResult): Decision {
    return {
      result: values.result,
      reason,
      nextDeadline: isRelease(values.result) ? deadline : null,
      remarks: values.remarks,
      signatureName: values.signatureName,
      tickedBlockIds: values.tickedBlockIds.filter((id) => blockIds.includes(id)),
    };
  }

  return {
    form,
    restriction,
    blocks,
    blockIds,
    result,
    reason,
    deadline,
    buildDecision,
  };
}
