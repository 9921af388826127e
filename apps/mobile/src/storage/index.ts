export { AccountStorage } from './AccountStorage';
export { createSerialExecutor } from './createSerialExecutor';
export { guardWrite, StorageError } from './StorageError';
export { createShapeSchema, parseStored, serializeStored, type StoredFormat } from './storedFormat';
