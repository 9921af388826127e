import { del, delMany, get, keys, set } from 'idb-keyval';

import type { FileStorage } from '@/services';

async function readBlob(path: string): Promise<Blob | null> {
  const content = await get<string | Uint8Array<ArrayBuffer>>(path);
  return content === undefined ? null : new Blob([content], { type: 'image/jpeg' });
}

async function listPaths(directory: string): Promise<string[]> {
  return (await keys<string>()).filter((path) => path.startsWith(`${directory}/`));
}

export const indexedDbFileStorage: FileStorage = {
  readText: async (path) => (await get<string>(path)) ?? null,
  readBytes: async (path) => (await get<Uint8Array>(path)) ?? null,
  async getUri(path) {
    const blob = await readBlob(path);
    return blob && URL.createObjectURL(blob);
  },
  createUploadPart: readBlob,
  writeFile: (path, content) => set(path, content),
  listFileNames: async (directory) =>
    (await listPaths(directory)).map((path) => path.slice(directory.length + 1)),
  removeFile: (path) => del(path),
  removeDirectory: async (directory) => delMany(await listPaths(directory)),
};
