import type { DeviceRecords, DeviceSettings } from '@/dev/standIns/deviceState';
import type { DeviceControls } from '@/dev/standIns/recordingServices';
import type { Schemas } from '@/types/records';

export const PREVIEW_STATE_KEY = 'standfest-preview';
export const DATABASE_LOAD_MEASURE = 'standfest-database-load';

/** Kept in localStorage, so that it outlives a reload and a scenario can write it before the first start. */
export interface PreviewState {
  serverUrl?: string;
  /** Signed in at the next start, once. */
  session?: Schemas['Session'];
  settings?: Partial<DeviceSettings>;
  records?: Partial<DeviceRecords>;
  isOffline?: boolean;
  /** When set, requests carry `X-Simulated-Time`: the browser's time plus this offset. */
  serverClockOffsetMs?: number;
  /** For the benchmark. A phone does not copy its whole database on a commit, so only `saveDatabases` does that. */
  isTimed?: boolean;
}

/** `window.standfest`, for scenarios and for the browser's console. */
export interface PreviewHandle extends DeviceControls {
  setDiskFull(isFull: boolean): void;
  setServerClockOffset(offsetMs: number): void;
  /** Runs what the system's background task would run. */
  runBackgroundSync(): Promise<void>;
  saveDatabases(): Promise<void>;
}

declare global {
  interface Window {
    standfest: PreviewHandle;
  }
}
