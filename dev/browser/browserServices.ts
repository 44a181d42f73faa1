import { Asset } from 'expo-asset';
import initSqlJs from 'sql.js/dist/sql-wasm-browser.js';

import { createScannerStandIn } from '@/dev/standIns/createScannerStandIn';
import { createDeviceRecords, createDeviceSettings } from '@/dev/standIns/deviceState';
import { createFileStoreStandIn } from '@/dev/standIns/fileStore';
import type { KeyValueStore } from '@/dev/standIns/keyValueStore';
import { createRecordingServices } from '@/dev/standIns/recordingServices';
import { createSqlJsDatabases } from '@/dev/standIns/sqlJsDatabases';
import { createTokenStoreStandIn } from '@/dev/standIns/tokenStore';
import type { DeviceServices, ServerConnection } from '@/services/device/types';

import { canvasImageEncoder, choosePhotoFiles } from './photos';
import type { PreviewState } from './previewState';
import { canvasViewCapturer } from './viewCapturer';
import { DatePicker, HtmlPreview } from './views';

function loadSqlJs() {
  const wasm = Asset.fromModule(require('sql.js/dist/sql-wasm-browser.wasm'));
  return initSqlJs({ locateFile: () => wasm.uri });
}

export function createBrowserServices(
  server: ServerConnection,
  state: PreviewState,
  createStore: <Value>(name: string) => KeyValueStore<Value>,
) {
  const clock = { now: () => new Date() };
  const disk = { isFull: false };
  const settings = createDeviceSettings(state.settings);
  const recording = createRecordingServices({
    server,
    clock,
    settings,
    records: createDeviceRecords(state.records),
    choosePhotos: choosePhotoFiles,
  });
  const services: DeviceServices = {
    ...recording.services,
    databases: createSqlJsDatabases(loadSqlJs, disk, createStore('databases')),
    tokenStore: createTokenStoreStandIn(createStore('token')),
    files: createFileStoreStandIn(createStore('files'), disk, clock),
    clock,
    createUuid: () => crypto.randomUUID(),
    imageEncoder: canvasImageEncoder,
    viewCapturer: canvasViewCapturer,
    views: { DatePicker, HtmlPreview, QrScanner: createScannerStandIn(settings) },
  };
  return { services, device: recording.device, disk };
}
