import { randomUUID } from 'expo-crypto';

import { backgroundScheduler } from './backgroundScheduler';
import { createConnectivity } from './connectivity';
import { databaseFiles } from './databaseFiles';
import { DatePicker } from './DatePicker';
import { fileStore } from './fileStore';
import { HtmlPreview } from './HtmlPreview';
import { imageEncoder } from './imageEncoder';
import { linkSource } from './linkSource';
import { locationProvider } from './locationProvider';
import { createNotifier } from './notifier';
import { photoPicker } from './photoPicker';
import { printer } from './printer';
import { QrScanner } from './QrScanner';
import { shareSheet } from './shareSheet';
import { systemApps } from './systemApps';
import { tokenStore } from './tokenStore';
import type { DeviceServices, ServerConnection } from './types';
import { viewCapturer } from './viewCapturer';

export function createDeviceServices(server: ServerConnection): DeviceServices {
  return {
    databases: databaseFiles,
    tokenStore,
    files: fileStore,
    server,
    clock: { now: () => new Date() },
    createUuid: randomUUID,
    photoPicker,
    imageEncoder,
    viewCapturer,
    location: locationProvider,
    notifier: createNotifier(),
    links: linkSource,
    printer,
    shareSheet,
    connectivity: createConnectivity(),
    backgroundScheduler,
    systemApps,
    views: { DatePicker, HtmlPreview, QrScanner },
  };
}
