import { deriveDailyResult } from '@/domain/inspectionRules';
import type { ScaffoldFields } from '@/domain/overview';
import { getConfiguration } from '@/domain/scaffoldStatus';
import type {
  Answer,
  CalendarDate,
  Coordinates,
  Inspection,
  InspectionReason,
  NewInspection,
  Stored,
} from '@/types/records';

import { type Account, getCurrentInstant } from './account';
import type { Transaction } from './database/database';
import { findRecord, selectRecords } from './database/recordTables';
import { enqueueMutations } from './outboxService';
import { readToday } from './overviewService';

export interface InspectionInput {
  /** Created when the checklist opens, so that its defects can name it. */
  id: string;
  /** The scaffold as the inspector saw it. A release counts only while this configuration holds. */
  scaffold: Pick<
    ScaffoldFields,
    'id' | 'site_id' | 'label' | 'scaffold_class' | 'load_kn_m2' | 'width_class'
  >;
  answers: Answer[];
  coordinates: Coordinates | null;
  remarks: string | null;
  /** The day on which the questions were answered. Defaults to today. */
  performedOn?: CalendarDate;
}

export interface QualifiedInspectionInput extends InspectionInput {
  result: 'released' | 'conditional' | 'not_released';
  reason: InspectionReason;
  nextDeadline: CalendarDate | null;
  signatureName: string;
  /** The new blocks that the inspector ticked. Those of the previous inspection are added. */
  tickedBlockIds: string[];
}

type KindFields = Omit<
  NewInspection,
  'client_id' | 'scaffold_id' | 'scaffold_label' | 'configuration' | 'answers' | 'performed_on'
>;

function saveInspection(
  account: Account,
  input: InspectionInput,
  draftKey: string | undefined,
  buildKindFields: (transaction: Transaction) => Promise<KindFields> | KindFields,
): Promise<void> {
  return enqueueMutations(
    account,
    async (transaction) => {
      const body: NewInspection = {
        client_id: input.id,
        scaffold_id: input.scaffold.id,
        scaffold_label: input.scaffold.label,
        configuration: getConfiguration(input.scaffold),
        answers: input.answers,
        remarks: input.remarks,
        performed_on: input.performedOn ?? (await readToday(transaction, account)),
        ...input.coordinates,
        ...(await buildKindFields(transaction)),
      };
      return [{ kind: 'create_inspection', siteId: input.scaffold.site_id, recordId: input.id, body }];
    },
    { draftKey },
  );
}

export function saveDailyCheck(account: Account, input: InspectionInput, draftKey?: string): Promise<void> {
  return saveInspection(account, input, draftKey, () => ({
    kind: 'daily',
    result: deriveDailyResult(input.answers),
    performed_at: getCurrentInstant(account),
  }));
}

export function saveQualifiedInspection(
  account: Account,
  input: QualifiedInspectionInput,
  draftKey?: string,
): Promise<void> {
  return saveInspection(account, input, draftKey, async (transaction) => {
    const params = [input.scaffold.id];
    const [previous] = await selectRecords(
      transaction,
      'inspections',
      "WHERE scaffold_id = ? AND kind = 'qualified' AND sync_state <> 'failed' ORDER BY occurred_at DESC, id DESC LIMIT 1",
      params,
    );
    const openDefects = await selectRecords(
      transaction,
      'defects',
      "WHERE scaffold_id = ? AND status = 'open'",
      params,
    );

    const blockIds = new Set([...(previous?.acknowledged_block_ids ?? []), ...input.tickedBlockIds]);
    // A defect is open again when its closing was refused or discarded, and the server would answer 409.
    for (const defect of openDefects) blockIds.delete(defect.id);

    const earliestTimeMs = previous ? Date.parse(previous.performed_at) + 1 : 0;
    return {
      kind: 'qualified',
      result: input.result,
      reason: input.reason,
      next_deadline: input.nextDeadline,
      signature_name: input.signatureName,
      acknowledged_block_ids: [...blockIds],
      previous_inspection_id: previous?.id,
      performed_at: new Date(Math.max(account.services.clock.now().getTime(), earliestTimeMs)).toISOString(),
    };
  });
}

export function findInspection(account: Account, inspectionId: string): Promise<Stored<Inspection> | null> {
  return account.database.read((transaction) => findRecord(transaction, 'inspections', inspectionId));
}
