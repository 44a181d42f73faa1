import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { defineBackgroundTask } from '@/services/device/backgroundScheduler';
import type { DeviceServices } from '@/services/device/types';
import { runBackgroundSync } from '@/services/sync/backgroundSync';
import { logError } from '@/utils/logError';

import { App } from './App';

/** Registers both ways in which the system starts the app. Call at the entry's module scope. */
export function registerApp(services: DeviceServices): void {
  // The first screen hides the splash screen, once the stored session has been read.
  preventAutoHideAsync().catch(logError);
  defineBackgroundTask(() => runBackgroundSync(services));
  registerRootComponent(() => <App services={services} />);
}
