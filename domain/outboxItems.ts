import type { Mutation, OutboxEntry } from './mutations';
import { isBlockingEvent } from './scaffoldStatus';

/** One thing that the user did: a check with its defects and photos is one item. */
export interface OutboxItem {
  groupId: string;
  entries: OutboxEntry[];
  /** The entry that names the item: its inspection if it has one, else the oldest. */
  mainEntry: OutboxEntry;
  /** The oldest failed entry, which is the cause of any later failure in the item. */
  failedEntry: OutboxEntry | null;
}

export function groupOutboxEntries(entries: OutboxEntry[]): OutboxItem[] {
  const itemsByGroupId = new Map<string, OutboxItem>();
  for (const entry of entries) {
    const item = itemsByGroupId.get(entry.groupId) ?? {
      groupId: entry.groupId,
      entries: [],
      mainEntry: entry,
      failedEntry: null,
    };
    itemsByGroupId.set(entry.groupId, item);
    item.entries.push(entry);
    if (entry.mutation.kind === 'create_inspection') item.mainEntry = entry;
    if (entry.state === 'failed') item.failedEntry ??= entry;
  }
  return [...itemsByGroupId.values()];
}

export function countOutboxItems(entries: OutboxEntry[]): number {
  return groupOutboxEntries(entries).length;
}

export function listEntryIds(item: OutboxItem, kind: Mutation['kind']): string[] {
  return item.entries.filter((entry) => entry.mutation.kind === kind).map((entry) => entry.id);
}

export function forbidsUse(mutation: Mutation): boolean {
  if (mutation.kind === 'create_defect') return mutation.body.color === 'red';
  if (mutation.kind === 'report_event') return isBlockingEvent(mutation.body.kind);
  return mutation.kind === 'create_inspection' && mutation.body.result === 'not_released';
}
