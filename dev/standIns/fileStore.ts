import type { Clock, FileStore } from '@/services/device/types';
import { toHexadecimal } from '@/utils/hexadecimal';

import { decodeDataUri, encodeBase64, toJpegDataUri } from './dataUri';
import { assertFreeSpace, type Disk } from './disk';
import type { KeyValueStore } from './keyValueStore';

export interface FileEntry {
  bytes: Uint8Array<ArrayBuffer>;
  modifiedAtMs: number;
}

export function createFileStoreStandIn(store: KeyValueStore<FileEntry>, disk: Disk, clock: Clock): FileStore {
  async function readBytes(path: string): Promise<Uint8Array<ArrayBuffer>> {
    const entry = await store.get(path);
    if (!entry) throw new Error(`file "${path}" does not exist`);
    return entry.bytes;
  }

  async function writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    assertFreeSpace(disk);
    await store.set(path, { bytes: new Uint8Array(bytes), modifiedAtMs: clock.now().getTime() });
  }

  return {
    writeBytes,
    moveIn: async (sourceUri, path) => writeBytes(path, decodeDataUri(sourceUri)),
    async getUri(path) {
      const entry = await store.get(path);
      return entry ? toJpegDataUri(entry.bytes) : null;
    },
    readBase64: async (path) => encodeBase64(await readBytes(path)),
    computeSha256: async (path) =>
      toHexadecimal(await crypto.subtle.digest('SHA-256', await readBytes(path))),
    async appendToForm(form, fieldName, path) {
      form.append(fieldName, new Blob([await readBytes(path)], { type: 'image/jpeg' }), 'photo.jpg');
    },
    async list(directory) {
      const prefix = `${directory}/`;
      return (await store.listEntries())
        .filter(([path]) => path.startsWith(prefix) && !path.includes('/', prefix.length))
        .map(([path, { bytes, modifiedAtMs }]) => ({
          name: path.slice(prefix.length),
          sizeBytes: bytes.length,
          modifiedAtMs,
        }));
    },
    remove: (path) => store.delete(path),
    async removeDirectory(directory) {
      for (const path of await store.listKeys()) {
        if (path.startsWith(`${directory}/`)) await store.delete(path);
      }
    },
  };
}
