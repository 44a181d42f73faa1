import { registerRootComponent } from 'expo';

import { App } from '@/app/App';
import { createDevServerConnection, DEV_SERVER_PORT } from '@/dev/devServerConnection';
import { createSettableClock } from '@/dev/standIns/clock';
import { createFileStoreStandIn } from '@/dev/standIns/fileStore';
import { createMemoryStore } from '@/dev/standIns/keyValueStore';
import { createServerConnection } from '@/services/device/serverConnection';
import type { ServerConnection } from '@/services/device/types';
import { startSession } from '@/services/sessionService';
import { runBackgroundSync } from '@/services/sync/backgroundSync';

import { createBrowserServices } from './browserServices';
import { createIndexedDbStore } from './indexedDbStore';
import { PREVIEW_STATE_KEY, type PreviewState } from './previewState';

function connectServer({ serverUrl }: PreviewState): ServerConnection {
  if (serverUrl) return createServerConnection(serverUrl);
  const files = createFileStoreStandIn(createMemoryStore(), { isFull: false }, createSettableClock());
  return createDevServerConnection(location.hostname, files);
}

function addSimulatedTime(server: ServerConnection, state: PreviewState): ServerConnection {
  return {
    ...server,
    httpAdapter(config) {
      if (state.serverClockOffsetMs !== undefined) {
        config.headers.set(
          'X-Simulated-Time',
          new Date(Date.now() + state.serverClockOffsetMs).toISOString(),
        );
      }
      return server.httpAdapter(config);
    },
  };
}

export async function startPreview(): Promise<void> {
  const { session, ...state } = JSON.parse(localStorage.getItem(PREVIEW_STATE_KEY) ?? '{}') as PreviewState;
  const server = connectServer(state);
  // The demo's server is reset on reload, so the phone's storage must be too.
  const createStore = state.serverUrl || DEV_SERVER_PORT ? createIndexedDbStore : createMemoryStore;
  const { services, device, disk, databases } = createBrowserServices(
    addSimulatedTime(server, state),
    state,
    createStore,
  );

  function setOnline(isOnline: boolean): void {
    state.isOffline = !isOnline;
    device.setOnline(isOnline);
  }

  setOnline(!state.isOffline);
  addEventListener('online', () => setOnline(true));
  addEventListener('offline', () => setOnline(false));
  addEventListener('pagehide', () => {
    const { scheduledNotifications, deliveredNotifications } = device.getRecords();
    const records = { scheduledNotifications, deliveredNotifications };
    localStorage.setItem(PREVIEW_STATE_KEY, JSON.stringify({ ...state, settings: device.settings, records }));
  });

  if (session) await startSession(services, session);
  registerRootComponent(() => <App services={services} />);

  window.standfest = {
    ...device,
    setOnline,
    setDiskFull(isFull) {
      disk.isFull = isFull;
    },
    setServerClockOffset(offsetMs) {
      state.serverClockOffsetMs = offsetMs;
    },
    runBackgroundSync: () => runBackgroundSync(services),
    saveDatabases: databases.saveSnapshots,
  };
}
