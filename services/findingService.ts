import {
  applyFinding,
  type ChecklistDraft,
  type Finding,
  type FindingLink,
  getChecklistDraftKey,
} from '@/domain/checklistDraft';
import { declarePhotos, getDefectDraftKey, type ValidDefect } from '@/domain/defectForm';
import type { Defect, ScaffoldEvent, Stored } from '@/types/records';

import type { Account } from './account';
import type { Transaction } from './database/database';
import { deleteValue, readValue, writeValue } from './database/keyValueTables';
import { listRecordIds } from './database/localChanges';
import { findRecord } from './database/recordTables';
import { saveDefect } from './defectService';
import { reportEvent } from './eventService';

// The three ways in which the Defect editor ends. Each one answers the checklist's question in the transaction that
// saves the record, so a killed app cannot separate the two.

export interface FindingTarget {
  siteId: string;
  scaffoldId: string;
  /** Missing for a defect that is reported outside a check. */
  finding?: Finding;
}

export type LinkedRecords = { defect: Stored<Defect> | null; event: Stored<ScaffoldEvent> | null };

async function answerQuestion(
  transaction: Transaction,
  { scaffoldId, finding }: FindingTarget,
  link: FindingLink,
  isNewBlock: boolean,
): Promise<void> {
  if (!finding) return;
  const key = getChecklistDraftKey(finding.kind, scaffoldId);
  const draft = await readValue<ChecklistDraft>(transaction, 'drafts', key);
  // A daily check starts again at midnight, also beneath an open editor.
  if (draft?.inspectionId !== finding.inspectionId) return;
  await writeValue(transaction, 'drafts', key, applyFinding(draft, finding, link, isNewBlock));
}

function getDraftKey({ scaffoldId, finding }: FindingTarget): string {
  return getDefectDraftKey(scaffoldId, finding?.questionKey);
}

export function saveNewDefect(account: Account, target: FindingTarget, values: ValidDefect): Promise<void> {
  const defectId = account.services.createUuid();
  const defect = {
    client_id: defectId,
    scaffold_id: target.scaffoldId,
    inspection_id: target.finding?.inspectionId ?? null,
    description: values.description,
    color: values.color,
    due_on: values.color === 'yellow' ? values.dueOn : null,
    photos: declarePhotos(values.photos),
  };
  return saveDefect(account, target.siteId, defect, {
    draftKey: getDraftKey(target),
    updateDrafts: (transaction) =>
      answerQuestion(transaction, target, { defect_id: defectId }, values.color === 'red'),
  });
}

export async function blockWithoutPhoto(
  account: Account,
  target: FindingTarget,
  note: string,
): Promise<void> {
  await reportEvent(
    account,
    { siteId: target.siteId, scaffoldIds: [target.scaffoldId], kind: 'manual_block', note },
    {
      groupId: target.finding?.inspectionId,
      draftKey: getDraftKey(target),
      updateDrafts: (transaction, mutations) =>
        answerQuestion(transaction, target, { event_id: mutations.flatMap(listRecordIds)[0] }, true),
    },
  );
}

export function linkOpenDefect(account: Account, target: FindingTarget, defectId: string): Promise<void> {
  return account.database.write(async (transaction) => {
    await answerQuestion(transaction, target, { defect_id: defectId }, false);
    await deleteValue(transaction, 'drafts', getDraftKey(target));
  });
}

export function findLinkedRecords(account: Account, link: FindingLink): Promise<LinkedRecords> {
  return account.database.read(async (transaction) => ({
    defect: link.defect_id ? await findRecord(transaction, 'defects', link.defect_id) : null,
    event: link.event_id ? await findRecord(transaction, 'events', link.event_id) : null,
  }));
}
