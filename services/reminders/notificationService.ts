import { listBlockAlerts, listKnownBlockIds } from '@/domain/blockAlerts';
import type { SiteOverview } from '@/domain/overview';
import { i18n } from '@/locales/i18n';
import type { Account } from '@/services/account';
import { readValue, writeValue } from '@/services/database/keyValueTables';
import type { Notifier } from '@/services/device/types';
import type { Snapshot } from '@/services/overviewService';
import { createTaskQueue, type TaskQueue } from '@/utils/taskQueue';

import { buildBlockContent } from './notificationContent';
import { cancelReminders, scheduleReminders } from './reminderSchedule';

const KNOWN_BLOCKS_KEY = 'known_block_ids';

const queuesByNotifier = new WeakMap<Notifier, TaskQueue>();

/** The screens, the background task and a sign-out must not interleave their changes. */
function enqueueTask(notifier: Notifier, task: () => Promise<void>): Promise<void> {
  const enqueue = queuesByNotifier.get(notifier) ?? createTaskQueue();
  queuesByNotifier.set(notifier, enqueue);
  return enqueue(task);
}

async function recordBlocks(
  account: Account,
  notifier: Notifier,
  sites: SiteOverview[],
  shouldNotify: boolean,
): Promise<void> {
  const previousIds = new Set(
    await account.database.read((transaction) =>
      readValue<string[]>(transaction, 'settings', KNOWN_BLOCKS_KEY),
    ),
  );
  const knownIds = listKnownBlockIds(sites, previousIds);
  if (knownIds.every((id) => previousIds.has(id))) return;

  for (const alert of shouldNotify ? listBlockAlerts(sites, previousIds) : []) {
    const { title, body, url } = buildBlockContent(i18n.t, alert);
    await notifier.schedule(`block:${alert.cause.id}`, null, title, body, url);
  }
  await account.database.write((transaction) =>
    writeValue(transaction, 'settings', KNOWN_BLOCKS_KEY, knownIds),
  );
}

/** Plans the reminders again. A block that the phone first learns of in the background raises a notification. */
export function updateNotifications(
  account: Account,
  notifier: Notifier,
  snapshot: Snapshot,
  { isInBackground }: { isInBackground: boolean },
): Promise<void> {
  return enqueueTask(notifier, async () => {
    const isGranted = (await notifier.permission()) === 'granted';
    if (account.status.getState().endReason !== null) return;
    await recordBlocks(account, notifier, snapshot.sites, isGranted && isInBackground);
    if (isGranted) await scheduleReminders(notifier, i18n.t, snapshot, account.services.clock.now());
    else await cancelReminders(notifier);
  });
}

export function clearNotifications(notifier: Notifier): Promise<void> {
  return enqueueTask(notifier, () => cancelReminders(notifier));
}
