import { createStore } from 'zustand';

import { type ApiClient, hasErrorCode, type Schemas, uploadImage } from '@/api';
import type { MediaCache } from '@/media/MediaCache';
import type { FileStorage } from '@/services';

import { classifyFailure, isSendable, type QueuedScan } from './queuedScan';
import type { ScanLibrary } from './ScanLibrary';
import { getQueuedPhotoName, type ScanQueue } from './ScanQueue';
import { getScanImageKey } from './scanSummary';

interface UploaderState {
  sendingItemId: string | null;
  /** The scans that this launch received, by the id of their queue item. */
  scanIds: Record<string, string>;
}

export interface UploadContext {
  api: ApiClient;
  hasScansLeft(): boolean;
  onPlanState(planState: Schemas['PlanState']): void;
  onScanSaved(scan: Schemas['Scan']): void;
}

/** Sends the queue, one photo at a time, and moves each result into the library. */
export class ScanUploader {
  readonly store = createStore<UploaderState>(() => ({ sendingItemId: null, scanIds: {} }));

  private currentPass: Promise<void> | null = null;
  private readonly attemptedIds = new Set<string>();

  constructor(
    private readonly files: FileStorage,
    private readonly queue: ScanQueue,
    private readonly library: ScanLibrary,
    private readonly media: MediaCache,
  ) {}

  /** Tries each item once, oldest first. A call during a pass joins that pass. */
  sendQueue(context: UploadContext): Promise<void> {
    return (this.currentPass ??= this.runPass(context));
  }

  /** Like `sendQueue`, but tries `itemId` again even when the current pass has tried it. */
  async retryItem(itemId: string, context: UploadContext): Promise<void> {
    await this.queue.setFailure(itemId, null);
    this.attemptedIds.delete(itemId);
    await this.sendQueue(context);
  }

  private async runPass(context: UploadContext): Promise<void> {
    try {
      await this.queue.load();
      let item: QueuedScan | undefined;
      while ((item = this.findNextItem(context))) {
        this.attemptedIds.add(item.id);
        this.store.setState({ sendingItemId: item.id });
        if (!(await this.attemptItem(item.id, context))) break;
      }
    } finally {
      this.currentPass = null;
      this.attemptedIds.clear();
      this.store.setState({ sendingItemId: null });
    }
  }

  private findNextItem(context: UploadContext): QueuedScan | undefined {
    return this.queue.items.find(
      (item) => !this.attemptedIds.has(item.id) && isSendable(item, context.hasScansLeft()),
    );
  }

  /** Returns false when the failure would repeat for the following items. */
  private async attemptItem(itemId: string, context: UploadContext): Promise<boolean> {
    const deletion = new AbortController();
    const unsubscribe = this.queue.store.subscribe(({ items }) => {
      if (!items.some((item) => item.id === itemId)) deletion.abort();
    });
    try {
      await this.sendItem(itemId, context, deletion.signal);
      return true;
    } catch (error) {
      if (deletion.signal.aborted) return true;
      if (hasErrorCode(error, 'cancelled', 'not_authenticated')) return false;
      const failure = classifyFailure(error);
      await this.queue.setFailure(itemId, failure);
      return failure !== 'connection' && failure !== 'timeout';
    } finally {
      unsubscribe();
    }
  }

  private async sendItem(itemId: string, context: UploadContext, signal: AbortSignal) {
    const photoName = getQueuedPhotoName(itemId);
    const jpeg = await this.files.readBytes(photoName);
    const imagePart = await this.files.createUploadPart(photoName);
    if (!jpeg || !imagePart) return this.queue.setFailure(itemId, 'missingPhoto');

    const { scan, planState } = await uploadImage<Schemas['ScanResponse']>(
      context.api,
      '/scans',
      imagePart,
      { headers: { 'Idempotency-Key': itemId }, signal },
    );
    context.onPlanState(planState);
    await this.media.saveImage(getScanImageKey(scan), jpeg);
    await this.library.saveScans([scan]);
    this.store.setState(({ scanIds }) => ({ scanIds: { ...scanIds, [itemId]: scan.id } }));
    await this.queue.completeItem(itemId);
    context.onScanSaved(scan);
  }
}
