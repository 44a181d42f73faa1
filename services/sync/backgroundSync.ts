import type { DeviceServices } from '@/services/device/types';
import { applyStoredLanguage } from '@/services/languageService';
import { loadSnapshot } from '@/services/overviewService';
import { clearNotifications, updateNotifications } from '@/services/reminders/notificationService';
import { restoreSession } from '@/services/sessionService';

import { runSyncNow } from './syncLoop';

/** Runs when the system grants background time, with or without the screens mounted. */
export async function runBackgroundSync(services: DeviceServices): Promise<void> {
  const account = await restoreSession(services);
  if (account) await runSyncNow(account);
  // A 401 during the sync ends the session, and reading it again waits for that.
  if (!account || (await restoreSession(services)) === null) return clearNotifications(services.notifier);

  await applyStoredLanguage(account);
  await updateNotifications(account, services.notifier, await loadSnapshot(account), {
    isInBackground: true,
  });
}
