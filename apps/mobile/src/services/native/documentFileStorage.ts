import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { FileStorage } from '../types';

function findFile(path: string): File | null {
  const file = new File(Paths.document, path);
  return file.exists ? file : null;
}

export const documentFileStorage: FileStorage = {
  readText: async (path) => findFile(path)?.text() ?? null,
  readBytes: async (path) => findFile(path)?.bytes() ?? null,
  getUri: async (path) => findFile(path)?.uri ?? null,

  async createUploadPart(path) {
    const file = findFile(path);
    // React Native's XMLHttpRequest streams a part from `uri`; Android also requires `type`.
    return file && ({ uri: file.uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob);
  },

  async writeFile(path, content) {
    const destination = new File(Paths.document, path);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    const temporaryFile = new File(Paths.cache, `${randomUUID()}.partial`);
    try {
      await temporaryFile.write(content);
      await temporaryFile.move(destination, { overwrite: true });
    } catch (error) {
      if (temporaryFile.exists) temporaryFile.delete();
      throw error;
    }
  },

  async listFileNames(path) {
    const directory = new Directory(Paths.document, path);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  removeFile: async (path) => findFile(path)?.delete(),

  async removeDirectory(path) {
    const directory = new Directory(Paths.document, path);
    if (directory.exists) directory.delete();
  },
};
