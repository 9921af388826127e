import type { FileStorage, KeyValueStorage, SecureKey, SecureStorage } from '@/services';

/** The limits of AsyncStorage on Android, with a margin on the size of one value. */
const MAX_VALUE_LENGTH = 1_000_000;
const MAX_DATABASE_LENGTH = 6_000_000;

/** Everything that a phone keeps between launches. */
export class MemoryDisk {
  readonly files = new Map<string, string | Uint8Array>();
  readonly values = new Map<string, string>();
  readonly secrets = new Map<SecureKey, string>();
  documentUri = 'file:///container-1/documents';
  isFull = false;

  readonly secureStorage: SecureStorage = {
    getItem: async (key) => this.secrets.get(key) ?? null,
    setItem: async (key, value) => {
      if (this.isFull) throw new Error('ENOSPC: no space left on device');
      this.secrets.set(key, value);
    },
    removeItem: async (key) => void this.secrets.delete(key),
  };

  readonly keyValueStorage: KeyValueStorage = {
    getItem: async (key) => this.values.get(key) ?? null,
    getAllKeys: async () => [...this.values.keys()],
    multiRemove: async (keys) => keys.forEach((key) => this.values.delete(key)),
    setItem: async (key, value) => {
      const databaseLength = [...this.values.values(), value].join('').length;
      if (value.length > MAX_VALUE_LENGTH) throw new Error(`The value of ${key} is too large.`);
      if (this.isFull || databaseLength > MAX_DATABASE_LENGTH) throw new Error('SQLITE_FULL');
      this.values.set(key, value);
    },
  };

  readonly fileStorage: FileStorage = {
    readText: async (path) => (this.files.get(path) as string | undefined) ?? null,
    readBytes: async (path) => (this.files.get(path) as Uint8Array | undefined) ?? null,
    getUri: async (path) => (this.files.has(path) ? `${this.documentUri}/${path}` : null),
    createUploadPart: async (path) => {
      const content = this.files.get(path) as Uint8Array<ArrayBuffer> | undefined;
      return content ? new Blob([content], { type: 'image/jpeg' }) : null;
    },
    writeFile: async (path, content) => {
      if (this.isFull) throw new Error('ENOSPC: no space left on device');
      this.files.set(path, content);
    },
    listFileNames: async (directory) =>
      this.findPaths(`${directory}/`).map((path) => path.slice(directory.length + 1)),
    removeFile: async (path) => void this.files.delete(path),
    removeDirectory: async (directory) =>
      this.findPaths(`${directory}/`).forEach((path) => this.files.delete(path)),
  };

  get token(): string | null {
    return this.secrets.get('sessionToken') ?? null;
  }

  findPaths(substring: string): string[] {
    return [...this.files.keys()].filter((path) => path.includes(substring));
  }
}
