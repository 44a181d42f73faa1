import type { Mutation, OutboxEntry } from '@/domain/mutations';

import { type Account, commitChange, getCurrentInstant } from './account';
import type { Transaction } from './database/database';
import { deleteValue } from './database/keyValueTables';
import { rebuildLocalRecords } from './database/localChanges';
import { deleteEntry, insertEntry, listUnsentEntries, markEntryPending } from './database/outboxTable';

export interface SaveOptions {
  /** Makes the save part of a larger action, such as the check during which a defect is found. */
  groupId?: string;
  /** The draft that the save replaces. It is deleted in the same transaction. */
  draftKey?: string;
  /** Runs in the same transaction, for a draft that refers to the saved record. */
  updateDrafts?: (transaction: Transaction, mutations: Mutation[]) => Promise<void>;
}

export function listSiteIds(mutations: Mutation[]): string[] {
  return [...new Set(mutations.flatMap((mutation) => mutation.siteId ?? []))];
}

/** Stores the mutations and the records that they create or change in one transaction. */
export function enqueueMutations(
  account: Account,
  buildMutations: (transaction: Transaction) => Promise<Mutation[]> | Mutation[],
  { groupId, draftKey, updateDrafts }: SaveOptions = {},
): Promise<void> {
  return commitChange(account, async (transaction) => {
    const mutations = await buildMutations(transaction);
    let actionId = groupId;
    for (const mutation of mutations) {
      actionId ??= mutation.body.client_id;
      await insertEntry(transaction, mutation, actionId, getCurrentInstant(account));
    }
    await rebuildLocalRecords(transaction, account.id, mutations);
    if (draftKey !== undefined) await deleteValue(transaction, 'drafts', draftKey);
    await updateDrafts?.(transaction, mutations);
    return { siteIds: listSiteIds(mutations), isUserAction: true };
  });
}

export function listOutboxEntries(account: Account): Promise<OutboxEntry[]> {
  return account.database.read(listUnsentEntries);
}

function updateFailedEntries(
  account: Account,
  groupId: string,
  updateEntry: (transaction: Transaction, id: string) => Promise<void>,
): Promise<void> {
  return commitChange(account, async (transaction) => {
    const entries = (await listUnsentEntries(transaction)).filter(
      (entry) => entry.groupId === groupId && entry.state === 'failed',
    );
    for (const entry of entries) await updateEntry(transaction, entry.id);
    const mutations = entries.map((entry) => entry.mutation);
    await rebuildLocalRecords(transaction, account.id, mutations);
    return { siteIds: listSiteIds(mutations), isUserAction: true };
  });
}

/** Queues the group's failed entries again, and with them the entries that depend on those. */
export function retryOutboxItem(account: Account, groupId: string): Promise<void> {
  return updateFailedEntries(account, groupId, markEntryPending);
}

/** Deletes only the group's failed entries. Dependent entries of other groups get the server's own answer. */
export function discardOutboxItem(account: Account, groupId: string): Promise<void> {
  return updateFailedEntries(account, groupId, deleteEntry);
}
