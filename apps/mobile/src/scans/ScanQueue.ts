import { randomUUID } from 'expo-crypto';
import { z } from 'zod/v3';
import { createStore } from 'zustand';

import { type AccountStorage, createSerialExecutor } from '@/storage';

import {
  MAX_QUEUED_SCANS,
  type QueuedScan,
  queuedScanSchema,
  QueueFullError,
  type ScanFailure,
} from './queuedScan';

const PHOTO_DIRECTORY = 'scans/queue';
const ITEMS_KEY = 'scanQueue';
const ITEMS_FORMAT = { version: 1, schema: z.array(queuedScanSchema) };

export function getQueuedPhotoName(itemId: string): string {
  return `${PHOTO_DIRECTORY}/${itemId}.jpg`;
}

/**
 * The photos that wait for a result, oldest first. A photo file without a list entry is put back
 * on load, and each method orders its two writes so that a kill between them loses nothing.
 */
export class ScanQueue {
  readonly store = createStore<{ items: QueuedScan[] }>(() => ({ items: [] }));

  private readonly runSerially = createSerialExecutor();
  private loading?: Promise<void>;

  constructor(private readonly storage: AccountStorage) {}

  get items(): QueuedScan[] {
    return this.store.getState().items;
  }

  load(): Promise<void> {
    return (this.loading ??= this.readItems());
  }

  /** Rejects with QueueFullError or StorageError. */
  addPhoto(jpeg: Uint8Array): Promise<QueuedScan> {
    return this.runUpdate(async () => {
      if (this.items.length >= MAX_QUEUED_SCANS) throw new QueueFullError();
      const item = { id: randomUUID(), createdAt: Date.now(), failure: null };
      await this.storage.files.writeFile(getQueuedPhotoName(item.id), jpeg);
      await this.setItems([...this.items, item]);
      return item;
    });
  }

  setFailure(itemId: string, failure: ScanFailure | null): Promise<void> {
    return this.runUpdate(() =>
      this.setItems(this.items.map((item) => (item.id === itemId ? { ...item, failure } : item))),
    );
  }

  /** After a kill between the writes the photo is sent again, and the server replays its result. */
  completeItem(itemId: string): Promise<void> {
    return this.runUpdate(async () => {
      await this.setItems(this.items.filter((item) => item.id !== itemId));
      await this.storage.files.removeFile(getQueuedPhotoName(itemId));
    });
  }

  /** The photo goes first, so that a kill between the writes never sends a deleted photo. */
  deleteItem(itemId: string): Promise<void> {
    return this.runUpdate(async () => {
      await this.storage.files.removeFile(getQueuedPhotoName(itemId));
      await this.setItems(this.items.filter((item) => item.id !== itemId));
    });
  }

  private async readItems(): Promise<void> {
    const listedItems = (await this.storage.readValue(ITEMS_KEY, ITEMS_FORMAT)) ?? [];
    const unlistedItems = (await this.storage.files.listFileNames(PHOTO_DIRECTORY))
      .map((fileName) => fileName.replace(/\.jpg$/, ''))
      .filter((id) => !listedItems.some((item) => item.id === id))
      .map((id) => ({ id, createdAt: Date.now(), failure: null }));
    this.store.setState({ items: [...listedItems, ...unlistedItems] });
  }

  private async runUpdate<Result>(update: () => Promise<Result>): Promise<Result> {
    await this.load();
    return this.runSerially(update);
  }

  private async setItems(items: QueuedScan[]): Promise<void> {
    this.store.setState({ items });
    // A failed write loses only the order and the failure: `readItems` finds the photo files.
    await this.storage.writeValue(ITEMS_KEY, ITEMS_FORMAT, items).catch(() => undefined);
  }
}
