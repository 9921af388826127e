import { File, Paths } from 'expo-file-system';

import { cacheFiles } from './cacheFiles';
import { documentFileStorage as storage } from './documentFileStorage';

// These tests run on the in-memory file system that expo-file-system ships for Jest.

afterEach(async () => {
  jest.restoreAllMocks();
  await storage.removeDirectory('account');
});

test('a file is written below the document directory, with its parents', async () => {
  await storage.writeFile('account/queue/photo.jpg', Uint8Array.of(1, 2));

  expect(await storage.getUri('account/queue/photo.jpg')).toBe(
    `${Paths.document.uri}account/queue/photo.jpg`,
  );
  expect([...((await storage.readBytes('account/queue/photo.jpg')) ?? [])]).toEqual([1, 2]);
  expect(await storage.listFileNames('account/queue')).toEqual(['photo.jpg']);
});

test('a second write replaces the content', async () => {
  await storage.writeFile('account/index', 'first and longer');
  await storage.writeFile('account/index', 'second');

  expect(await storage.readText('account/index')).toBe('second');
});

test('a write that runs out of space keeps the old content and leaves no partial file', async () => {
  await storage.writeFile('account/index', 'old');
  jest.spyOn(File.prototype, 'write').mockImplementation(async function (this: File) {
    this.writeSync('ne');
    throw new Error('ENOSPC');
  });

  await expect(storage.writeFile('account/index', 'new')).rejects.toThrow('ENOSPC');

  expect(await storage.readText('account/index')).toBe('old');
  expect(Paths.cache.list()).toEqual([]);
});

test('a missing path reads as empty and is removed without an error', async () => {
  await storage.removeFile('account/missing');

  expect(await storage.readText('account/missing')).toBeNull();
  expect(await storage.createUploadPart('account/missing')).toBeNull();
  expect(await storage.listFileNames('account/missing')).toEqual([]);
});

test('only files in the cache directory are deleted as temporary', () => {
  const files = [new File(Paths.cache, 'copy.jpg'), new File(Paths.document, 'original.jpg')];
  files.forEach((file) => file.writeSync('photo'));

  files.forEach((file) => cacheFiles.removeFile(file.uri));

  expect(files.map((file) => file.exists)).toEqual([false, true]);
});
