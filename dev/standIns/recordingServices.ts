import type { Clock, DeviceServices, ServerConnection } from '@/services/device/types';

import type { DeviceRecords, DeviceSettings } from './deviceState';
import { createNetworkStandIn } from './network';
import { createNotifierStandIn } from './notifier';

/** How a test acts on the phone from outside the app. */
export interface DeviceControls {
  settings: DeviceSettings;
  /** Delivers the notifications that are due by the clock, then returns the records. */
  getRecords(): DeviceRecords;
  setOnline(isOnline: boolean): void;
  openLink(url: string): void;
  /** Opens the link of the delivered notification with this id. */
  tapNotification(id: string): void;
}

interface RecordingOptions {
  server: ServerConnection;
  clock: Clock;
  settings: DeviceSettings;
  records: DeviceRecords;
  /** Resolves to the chosen photos' URIs, or to none when the user cancels. */
  choosePhotos(maxCount: number): Promise<string[]>;
}

/** The stand-ins that Jest and the browser preview share. */
export function createRecordingServices({
  server,
  clock,
  settings,
  records,
  choosePhotos,
}: RecordingOptions) {
  const network = createNetworkStandIn(server);
  const notifier = createNotifierStandIn(settings, records, clock);
  const linkListeners = new Set<(url: string) => void>();

  async function pickPhotos(permission: DeviceSettings['cameraPermission'], maxCount: number) {
    if (permission === 'denied') return { status: 'denied' } as const;
    const uris = await choosePhotos(maxCount);
    return uris.length === 0 ? ({ status: 'cancelled' } as const) : ({ status: 'picked', uris } as const);
  }

  const device: DeviceControls = {
    settings,
    getRecords() {
      notifier.deliverDue();
      return records;
    },
    setOnline: network.setOnline,
    openLink: (url) => linkListeners.forEach((listener) => listener(url)),
    tapNotification(id) {
      const notification = device.getRecords().deliveredNotifications.findLast((entry) => entry.id === id);
      if (!notification) throw new Error(`no notification with id "${id}" was delivered`);
      device.openLink(notification.url);
    },
  };

  const services = {
    server: network.server,
    connectivity: network.connectivity,
    notifier,
    photoPicker: {
      takePhoto: () => pickPhotos(settings.cameraPermission, 1),
      pickFromGallery: (maxCount) => pickPhotos(settings.galleryPermission, maxCount),
      getInterruptedPick: async () => settings.interruptedPickUris.splice(0),
      // A picked data URI has no file.
      removePickedFile: async () => {},
    },
    location: {
      async requestPosition() {
        if (settings.locationPermission === 'denied') return { status: 'denied' };
        return settings.position
          ? { status: 'found', coordinates: settings.position }
          : { status: 'unavailable' };
      },
      getRecentPosition: async () => (settings.locationPermission === 'granted' ? settings.position : null),
    },
    links: {
      async getInitialUrl() {
        const url = settings.initialUrl;
        settings.initialUrl = null;
        return url;
      },
      subscribe(listener) {
        linkListeners.add(listener);
        return () => linkListeners.delete(listener);
      },
    },
    printer: {
      async printToPdf(html, fileName) {
        const uri = `file:///cache/${fileName}`;
        records.printedDocuments.push({ html, fileName, uri });
        return uri;
      },
      async removePdfs() {
        records.printedDocuments = [];
      },
    },
    shareSheet: {
      shareFile: async (uri, mimeType) => void records.sharedFiles.push({ uri, mimeType }),
      shareText: async (text) => void records.sharedTexts.push(text),
    },
    backgroundScheduler: {
      async register() {
        records.isBackgroundSyncRegistered = true;
      },
      async unregister() {
        records.isBackgroundSyncRegistered = false;
      },
    },
    systemApps: {
      async openSettings() {
        records.settingsOpenCount += 1;
      },
      callPhoneNumber: async (phoneNumber) => void records.calledPhoneNumbers.push(phoneNumber),
    },
  } satisfies Partial<DeviceServices>;

  return { services, device };
}
