import { File, Paths } from 'expo-file-system';

import { fileStore } from './fileStore';

// expo-file-system runs on its own in-memory mock. expo-crypto's mock returns nothing, so Node's crypto takes its place.
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: (algorithm: string, data: BufferSource) => crypto.subtle.digest(algorithm, data),
  randomUUID: () => crypto.randomUUID(),
}));

const ABC_BYTES = new Uint8Array([97, 98, 99]);

function createCachedFile(name: string): File {
  const file = new File(Paths.cache, name);
  file.write(ABC_BYTES);
  return file;
}

test('moves a picked file out of the cache into a new directory below the documents', async () => {
  await fileStore.moveIn(createCachedFile('picked.jpg').uri, 'moved/account/photo.jpg');

  expect(await fileStore.getUri('moved/account/photo.jpg')).toBe(
    `${Paths.document.uri}moved/account/photo.jpg`,
  );
  expect(new File(Paths.cache, 'picked.jpg').exists).toBe(false);
});

test('replaces an existing file', async () => {
  await fileStore.writeBytes('replaced/photo.jpg', new Uint8Array([1]));
  await fileStore.writeBytes('replaced/photo.jpg', ABC_BYTES);

  expect(await fileStore.readBase64('replaced/photo.jpg')).toBe('YWJj');
});

test('lets two writes of one path overlap', async () => {
  await Promise.all([1, 2].map(() => fileStore.writeBytes('overlapping/photo.jpg', ABC_BYTES)));

  expect(await fileStore.list('overlapping')).toMatchObject([{ name: 'photo.jpg', sizeBytes: 3 }]);
});

test('computes the SHA-256 in lower-case hexadecimal', async () => {
  await fileStore.writeBytes('hashed.jpg', ABC_BYTES);

  expect(await fileStore.computeSha256('hashed.jpg')).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

test('appends a file to a form as the descriptor that React Native uploads', async () => {
  await fileStore.writeBytes('uploaded.jpg', ABC_BYTES);
  const form = new FormData();
  const append = jest.spyOn(form, 'append');

  await fileStore.appendToForm(form, 'file', 'uploaded.jpg');

  const uri = `${Paths.document.uri}uploaded.jpg`;
  expect(append).toHaveBeenCalledWith('file', { uri, name: 'uploaded.jpg', type: 'image/jpeg' });
});

test('refuses to append a missing file', async () => {
  await expect(fileStore.appendToForm(new FormData(), 'file', 'missing.jpg')).rejects.toThrow('missing.jpg');
});

test('lists files but not subdirectories', async () => {
  await fileStore.writeBytes('listed/photo.jpg', ABC_BYTES);
  await fileStore.writeBytes('listed/nested/other.jpg', ABC_BYTES);

  expect(await fileStore.list('listed')).toMatchObject([{ name: 'photo.jpg' }]);
});

test('lists a missing directory as empty', async () => {
  expect(await fileStore.list('missing')).toEqual([]);
});

test('removes a file, also twice', async () => {
  await fileStore.writeBytes('removed.jpg', ABC_BYTES);
  await fileStore.remove('removed.jpg');
  await fileStore.remove('removed.jpg');

  expect(await fileStore.getUri('removed.jpg')).toBeNull();
});

test('removes a directory with its files, also twice', async () => {
  await fileStore.writeBytes('removed-directory/photo.jpg', ABC_BYTES);
  await fileStore.removeDirectory('removed-directory');
  await fileStore.removeDirectory('removed-directory');

  expect(await fileStore.getUri('removed-directory/photo.jpg')).toBeNull();
});
