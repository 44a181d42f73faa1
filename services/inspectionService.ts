import { deriveDailyResult } from '@/domain/inspectionRules';
import type { ScaffoldFields } from '@/domain/overview';
import { pickChangedFields } from '@/domain/recordBuilders';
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

/** A link can open a checklist above itself. Both forms then have one draft's id, and each save must be stored. */
async function isIdTaken(transaction: Transaction, body: NewInspection): Promise<boolean> {
  const stored = await findRecord(transaction, 'inspections', body.client_id);
  if (!stored) return false;
  const {
    performed_on,
    answers,
    result,
    remarks = null,
    next_deadline = null,
    acknowledged_block_ids = [],
  } = body;
  const outcome = { performed_on, answers, result, remarks, next_deadline, acknowledged_block_ids };
  return Object.keys(pickChangedFields(stored, outcome)).length > 0;
}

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
      if (await isIdTaken(transaction, body)) body.client_id = account.services.createUuid();
      return [{ kind: 'create_inspection', siteId: input.scaffold.site_id, recordId: body.client_id, body }];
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

    return {
      kind: 'qualified',
      result: input.result,
      reason: input.reason,
      next_deadline: input.nextDeadline,
      signature_name: input.signatureName,
      acknowledged_block_ids: [...blockIds],
      previous_inspection_id: previous?.id,
      // The server shifts this by the device's clock offset, so it must not be derived from `previous`.
      performed_at: getCurrentInstant(account),
    };
  });
}

export function findInspection(account: Account, inspectionId: string): Promise<Stored<Inspection> | null> {
  return account.database.read((transaction) => findRecord(transaction, 'inspections', inspectionId));
}
