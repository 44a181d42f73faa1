import { forbidsUse } from '@/domain/outboxItems';
import { type Account, subscribeToChanges } from '@/services/account';
import { listOutboxEntries } from '@/services/outboxService';
import { logError } from '@/utils/logError';

async function hasPendingBlock(account: Account): Promise<boolean> {
  const entries = await listOutboxEntries(account);
  return entries.some(({ state, mutation }) => state === 'pending' && forbidsUse(mutation));
}

/**
 * An upload can take minutes on a slow connection, and a block must not wait for it. Aborts the signal of `upload`
 * when the user saves one, and then resolves to null.
 */
export async function runUntilBlockIsSaved<Result>(
  account: Account,
  upload: (signal: AbortSignal) => Promise<Result>,
): Promise<Result | null> {
  const controller = new AbortController();
  const unsubscribe = subscribeToChanges(account, async ({ isUserAction }) => {
    if (isUserAction && (await hasPendingBlock(account).catch(logError))) controller.abort();
  });
  try {
    return await upload(AbortSignal.any([account.signal, controller.signal]));
  } catch (error) {
    if (controller.signal.aborted) return null;
    throw error;
  } finally {
    unsubscribe();
  }
}
