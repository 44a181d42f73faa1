import type { Mutation, OutboxEntry } from '@/domain/mutations';
import { type Account, commitChange, getCurrentInstant } from '@/services/account';
import { ApiError } from '@/services/api/apiError';
import type { Transaction } from '@/services/database/database';
import { getRecordTable, rebuildLocalRecords } from '@/services/database/localChanges';
import { markEntryDone, markEntryFailed } from '@/services/database/outboxTable';
import { type RecordTable, type RecordTypes, saveConfirmedRecords } from '@/services/database/recordTables';
import { listSiteIds } from '@/services/outboxService';
import { getOwnPhotoPath } from '@/services/photoPaths';
import type { Schemas } from '@/types/records';

import { runUntilBlockIsSaved } from './uploadInterruption';

/** Android applies it to the whole transfer, so it is as long as the server's read timeout. */
const UPLOAD_TIMEOUT_MS = 180_000;

type RecordMutation = Exclude<Mutation, { kind: 'upload_photo' }>;
type PhotoMutation = Extract<Mutation, { kind: 'upload_photo' }>;
type RecordReply = Schemas['PushReceipt'] & (RecordTypes[RecordTable] | Schemas['EventReportReply']);

/** The server's definite answer: a refusal, or the stored records. */
type Outcome = { errorCode: string } | { records: RecordTypes[RecordTable][] };

function getRoute({ kind, recordId }: RecordMutation): { method: 'post' | 'patch'; url: string } {
  switch (kind) {
    case 'edit_profile':
      return { method: 'patch', url: '/profile' };
    case 'create_site':
      return { method: 'post', url: '/sites' };
    case 'edit_site':
      return { method: 'patch', url: `/sites/${recordId}` };
    case 'create_scaffold':
      return { method: 'post', url: '/scaffolds' };
    case 'edit_scaffold':
      return { method: 'patch', url: `/scaffolds/${recordId}` };
    case 'dismantle_scaffold':
      return { method: 'post', url: `/scaffolds/${recordId}/dismantling` };
    case 'create_inspection':
      return { method: 'post', url: '/inspections' };
    case 'create_defect':
      return { method: 'post', url: '/defects' };
    case 'close_defect':
      return { method: 'post', url: `/defects/${recordId}/closing` };
    case 'report_event':
      return { method: 'post', url: '/events' };
  }
}

function assertReceipt(reply: Schemas['PushReceipt'], { body }: Mutation): void {
  if (reply.client_id !== body.client_id)
    throw new ApiError(`the reply does not repeat client_id ${body.client_id}`);
}

async function sendRecord(account: Account, mutation: RecordMutation): Promise<Outcome> {
  const { data } = await account.api.request<RecordReply>({ ...getRoute(mutation), data: mutation.body });
  assertReceipt(data, mutation);
  return { records: 'events' in data ? data.events : [data] };
}

async function sendPhoto(account: Account, mutation: PhotoMutation, signal: AbortSignal): Promise<Outcome> {
  const { files } = account.services;
  const path = getOwnPhotoPath(account, mutation.body.client_id, 'full');
  if ((await files.getUri(path)) === null) return { errorCode: 'photo_missing' };

  const form = new FormData();
  form.append('client_id', mutation.body.client_id);
  form.append('defect_id', mutation.body.defect_id);
  await files.appendToForm(form, 'file', path);
  const { data } = await account.api.post<Schemas['PhotoReply']>('/photos', form, {
    // Without the explicit type, axios on Android sends the form URL-encoded.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    signal,
  });
  assertReceipt(data, mutation);
  return data.sha256 === (await files.computeSha256(path))
    ? { records: [] }
    : { errorCode: 'photo_mismatch' };
}

/** Resolves to null for an upload that was interrupted. */
async function sendMutation(account: Account, mutation: Mutation): Promise<Outcome | null> {
  try {
    return await (mutation.kind === 'upload_photo'
      ? runUntilBlockIsSaved(account, (signal) => sendPhoto(account, mutation, signal))
      : sendRecord(account, mutation));
  } catch (error) {
    if (error instanceof ApiError && error.isRefusal) return { errorCode: error.code };
    throw error;
  }
}

async function isSiteLost(transaction: Transaction, { siteId }: Mutation): Promise<boolean> {
  if (siteId === null) return false;
  return (await transaction.select('SELECT 1 FROM site_downloads WHERE site_id = ?', [siteId])).length === 0;
}

async function storeOutcome(
  transaction: Transaction,
  account: Account,
  entry: OutboxEntry,
  outcome: Outcome,
): Promise<void> {
  if ('errorCode' in outcome) {
    await markEntryFailed(transaction, entry.id, outcome.errorCode);
  } else {
    // A lost site is in no cursor, so no pull would remove these rows if the site stays lost.
    if (!(await isSiteLost(transaction, entry.mutation))) {
      await saveConfirmedRecords(transaction, getRecordTable(entry.mutation), outcome.records);
    }
    await markEntryDone(transaction, entry.id, getCurrentInstant(account));
  }
  await rebuildLocalRecords(transaction, account.id, [entry.mutation]);
}

/** Marks the entry as done or failed. Rejects, and leaves it pending, when there was no definite answer. */
export async function pushEntry(account: Account, entry: OutboxEntry): Promise<void> {
  const outcome = await sendMutation(account, entry.mutation);
  if (outcome === null) return;
  await commitChange(account, async (transaction) => {
    await storeOutcome(transaction, account, entry, outcome);
    return { siteIds: listSiteIds([entry.mutation]), isUserAction: false };
  });
}
