import { Asset } from 'expo-asset';
import initSqlJs from 'sql.js/dist/sql-wasm-browser.js';

import { createScannerStandIn } from '@/dev/standIns/createScannerStandIn';
import { createDeviceRecords, createDeviceSettings } from '@/dev/standIns/deviceState';
import { createFileStoreStandIn } from '@/dev/standIns/fileStore';
import type { KeyValueStore } from '@/dev/standIns/keyValueStore';
import { createRecordingServices } from '@/dev/standIns/recordingServices';
import { createSqlJsDatabases } from '@/dev/standIns/sqlJsDatabases';
import { createTokenStoreStandIn } from '@/dev/standIns/tokenStore';
import type { DatabaseFiles, DeviceServices, ServerConnection } from '@/services/device/types';

import { canvasImageEncoder, choosePhotoFiles } from './photos';
import { DATABASE_LOAD_MEASURE, type PreviewState } from './previewState';
import { canvasViewCapturer } from './viewCapturer';
import { DatePicker, HtmlPreview } from './views';

function loadSqlJs() {
  const wasm = Asset.fromModule(require('sql.js/dist/sql-wasm-browser.wasm'));
  return initSqlJs({ locateFile: () => wasm.uri });
}

/** Opening loads sql.js and copies the whole database into memory. The benchmark subtracts that from start-up. */
function measureOpening(databases: DatabaseFiles): DatabaseFiles {
  return {
    ...databases,
    exists: (name) => measureDuration(() => databases.exists(name)),
    open: (name) => measureDuration(() => databases.open(name)),
  };
}

async function measureDuration<Result>(task: () => Promise<Result>): Promise<Result> {
  const start = performance.now();
  const result = await task();
  performance.measure(DATABASE_LOAD_MEASURE, { start });
  return result;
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
  const databases = createSqlJsDatabases(loadSqlJs, disk, createStore('databases'), !state.isTimed);
  const services: DeviceServices = {
    ...recording.services,
    databases: measureOpening(databases),
    tokenStore: createTokenStoreStandIn(createStore('token')),
    files: createFileStoreStandIn(createStore('files'), disk, clock),
    clock,
    createUuid: () => crypto.randomUUID(),
    imageEncoder: canvasImageEncoder,
    viewCapturer: canvasViewCapturer,
    views: { DatePicker, HtmlPreview, QrScanner: createScannerStandIn(settings) },
  };
  return { services, device: recording.device, disk, databases };
}
