import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { toHexadecimal } from '@/utils/hexadecimal';

import type { FileStore } from './types';

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function prepareDestination(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const fileStore: FileStore = {
  moveIn: async (sourceUri, path) => new File(sourceUri).move(prepareDestination(path), { overwrite: true }),
  async writeBytes(path, bytes) {
    // `write` is not atomic, and a truncated photo under its final name would count as downloaded.
    const temporaryFile = new File(Paths.cache, randomUUID());
    temporaryFile.write(bytes);
    await temporaryFile.move(prepareDestination(path), { overwrite: true });
  },
  async getUri(path) {
    const file = getFile(path);
    return file.exists ? file.uri : null;
  },
  readBase64: (path) => getFile(path).base64(),
  async computeSha256(path) {
    return toHexadecimal(await digest(CryptoDigestAlgorithm.SHA256, await getFile(path).bytes()));
  },
  async appendToForm(form, fieldName, path) {
    const file = getFile(path);
    // A missing file would fail like a network error and be retried forever.
    if (!file.exists) throw new Error(`file "${path}" does not exist`);
    // React Native streams this descriptor from disk; the DOM types of `append` do not include it.
    form.append(fieldName, { uri: file.uri, name: file.name, type: 'image/jpeg' } as unknown as Blob);
  },
  async list(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    if (!directory.exists) return [];
    return directory
      .list()
      .filter((entry) => entry instanceof File)
      .map((file) => ({ name: file.name, sizeBytes: file.size, modifiedAtMs: file.lastModified ?? 0 }));
  },
  async remove(path) {
    const file = getFile(path);
    if (file.exists) file.delete();
  },
  async removeDirectory(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    if (directory.exists) directory.delete();
  },
};
