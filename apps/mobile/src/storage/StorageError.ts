/** A write to the phone failed. The usual cause is a full disk. */
export class StorageError extends Error {
  readonly code = 'storage_failed';

  constructor(location: string, cause: unknown) {
    super(`Writing ${location} failed.`, { cause });
    this.name = 'StorageError';
  }
}

export async function guardWrite(location: string, write: () => Promise<void>): Promise<void> {
  try {
    await write();
  } catch (error) {
    throw new StorageError(location, error);
  }
}
