import { listScaffoldIds, type Mutation, type OutboxEntry } from './mutations';

// Each mutation provides keys and waits for keys of earlier unsent mutations.
// "created:<id>" stands for the creation of a record, "written:<id>" for any write to it.

const toCreatedKey = (id: string) => `created:${id}`;
const toWrittenKey = (id: string) => `written:${id}`;

function listProvidedKeys(mutation: Mutation): string[] {
  const writtenKey = toWrittenKey(mutation.recordId);
  switch (mutation.kind) {
    case 'create_site':
    case 'create_scaffold':
    case 'create_inspection':
      return [toCreatedKey(mutation.recordId), writtenKey];
    case 'create_defect':
      return [
        toCreatedKey(mutation.recordId),
        writtenKey,
        ...mutation.body.photos.map((photo) => toCreatedKey(photo.client_id)),
      ];
    case 'close_defect':
      return mutation.body.proof_photo
        ? [writtenKey, toCreatedKey(mutation.body.proof_photo.client_id)]
        : [writtenKey];
    case 'report_event':
      return mutation.body.targets.map((target) => toWrittenKey(target.client_id));
    case 'upload_photo':
      return [];
    default:
      return [writtenKey];
  }
}

/** Without these the server would refuse the mutation, so their failure is its failure. */
function listRequiredKeys(mutation: Mutation): string[] {
  const parentIds = [mutation.recordId, mutation.body.client_id, ...listScaffoldIds(mutation)];
  if (mutation.siteId !== null) parentIds.push(mutation.siteId);
  const blockIds = mutation.kind === 'create_inspection' ? (mutation.body.acknowledged_block_ids ?? []) : [];
  return [...parentIds.map(toCreatedKey), ...blockIds.map(toWrittenKey)];
}

/** These only have to arrive first, if they arrive at all. */
function listPredecessorKeys(mutation: Mutation): string[] {
  if (mutation.kind === 'upload_photo') return [];
  const previousId = mutation.kind === 'create_inspection' ? mutation.body.previous_inspection_id : undefined;
  return [toWrittenKey(previousId ?? mutation.recordId)];
}

/** Returns the pending entries that wait for no other. `entries` is in creation order. */
export function listSendableEntries(entries: OutboxEntry[]): OutboxEntry[] {
  const pendingKeys = new Set<string>();
  const sendable: OutboxEntry[] = [];
  for (const entry of entries) {
    if (entry.state !== 'pending') continue;
    const awaitedKeys = [...listRequiredKeys(entry.mutation), ...listPredecessorKeys(entry.mutation)];
    if (!awaitedKeys.some((key) => pendingKeys.has(key))) sendable.push(entry);
    for (const key of listProvidedKeys(entry.mutation)) pendingKeys.add(key);
  }
  return sendable;
}

/** Returns the ids of entries that require, directly or not, an entry that the server refused. */
export function findIdsBlockedByFailure(entries: OutboxEntry[]): Set<string> {
  const failedKeys = new Set<string>();
  const blockedIds = new Set<string>();
  for (const entry of entries) {
    const isRefused = entry.state === 'failed' && entry.errorCode !== 'dependency_failed';
    if (!isRefused && listRequiredKeys(entry.mutation).some((key) => failedKeys.has(key)))
      blockedIds.add(entry.id);
    if (isRefused || blockedIds.has(entry.id)) {
      for (const key of listProvidedKeys(entry.mutation)) failedKeys.add(key);
    }
  }
  return blockedIds;
}
