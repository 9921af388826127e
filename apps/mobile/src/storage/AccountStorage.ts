import type { AppServices, FileStorage } from '@/services';

import { guardWrite } from './StorageError';
import { parseStored, serializeStored, type StoredFormat } from './storedFormat';

type StorageServices = Pick<AppServices, 'fileStorage' | 'keyValueStorage'>;

/** The files and values of one account. No name resolves to another account's data. */
export class AccountStorage {
  readonly files: FileStorage;
  private readonly directory: string;
  private isErased = false;

  constructor(
    private readonly services: StorageServices,
    accountId: string,
  ) {
    this.directory = `accounts/${accountId}`;
    const files = services.fileStorage;
    this.files = {
      readText: (name) => files.readText(this.resolveName(name)),
      readBytes: (name) => files.readBytes(this.resolveName(name)),
      getUri: (name) => files.getUri(this.resolveName(name)),
      createUploadPart: (name) => files.createUploadPart(this.resolveName(name)),
      listFileNames: (name) => files.listFileNames(this.resolveName(name)),
      removeFile: (name) => files.removeFile(this.resolveName(name)),
      removeDirectory: (name) => files.removeDirectory(this.resolveName(name)),
      writeFile: (name, content) => this.runWrite(name, (path) => files.writeFile(path, content)),
    };
  }

  async readFile<Value>(name: string, format: StoredFormat<Value>): Promise<Value | null> {
    return parseStored(format, await this.files.readText(name).catch(() => null));
  }

  writeFile<Value>(name: string, format: StoredFormat<Value>, value: Value): Promise<void> {
    return this.files.writeFile(name, serializeStored(format, value));
  }

  async readValue<Value>(name: string, format: StoredFormat<Value>): Promise<Value | null> {
    return parseStored(format, await this.services.keyValueStorage.getItem(this.resolveName(name)));
  }

  /** For small values with a bounded size. Anything that grows belongs in a file. */
  writeValue<Value>(name: string, format: StoredFormat<Value>, value: Value): Promise<void> {
    return this.runWrite(name, (key) =>
      this.services.keyValueStorage.setItem(key, serializeStored(format, value)),
    );
  }

  removeValue(name: string): Promise<void> {
    return this.services.keyValueStorage.multiRemove([this.resolveName(name)]);
  }

  /** Deletes all data of the account. Later writes through this instance are discarded. */
  async eraseAll(): Promise<void> {
    this.isErased = true;
    const { fileStorage, keyValueStorage } = this.services;
    const keys = await keyValueStorage.getAllKeys();
    await keyValueStorage.multiRemove(keys.filter((key) => key.startsWith(`${this.directory}/`)));
    await fileStorage.removeDirectory(this.directory);
  }

  private async runWrite(name: string, write: (path: string) => Promise<void>): Promise<void> {
    const path = this.resolveName(name);
    if (!this.isErased) await guardWrite(path, () => write(path));
  }

  private resolveName(name: string): string {
    if (name.split('/').includes('..')) throw new Error(`name must not contain "..": ${name}`);
    return `${this.directory}/${name}`;
  }
}
