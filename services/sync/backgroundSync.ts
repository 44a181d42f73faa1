import type { DeviceServices } from '@/services/device/types';
import { restoreSession } from '@/services/sessionService';

import { synchronizeNow } from './syncLoop';

/** Runs when the system grants background time, with or without the screens mounted. */
export async function runBackgroundSync(services: DeviceServices): Promise<void> {
  const account = await restoreSession(services);
  if (account) await synchronizeNow(account);
}
