import { registerRootComponent } from 'expo';

import { defineBackgroundTask } from '@/services/device/backgroundScheduler';
import type { DeviceServices } from '@/services/device/types';
import { runBackgroundSync } from '@/services/sync/backgroundSync';

import { App } from './App';

/** Registers both ways in which the system starts the app. Call at the entry's module scope. */
export function registerApp(services: DeviceServices): void {
  defineBackgroundTask(() => runBackgroundSync(services));
  registerRootComponent(() => <App services={services} />);
}
