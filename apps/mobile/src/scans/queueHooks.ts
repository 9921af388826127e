import { useEffect, useEffectEvent, useMemo } from 'react';
import { useStore } from 'zustand';

import { useApi, useSession } from '@/session';

import type { QueuedScan, QueuedScanStatus } from './queuedScan';
import { useScanStores } from './ScansProvider';
import type { UploadContext } from './ScanUploader';

export interface QueuedScanView extends Pick<QueuedScan, 'id' | 'createdAt'> {
  status: QueuedScanStatus;
}

interface QueueActions {
  addPhoto(jpeg: Uint8Array): Promise<QueuedScan>;
  sendQueue(): Promise<void>;
  retryItem(itemId: string): Promise<void>;
  deleteItem(itemId: string): Promise<void>;
}

/** Oldest first. */
export function useQueuedScans(): QueuedScanView[] {
  const { queue, uploader } = useScanStores();
  const items = useStore(queue.store, (state) => state.items);
  const sendingItemId = useStore(uploader.store, (state) => state.sendingItemId);
  return items.map(({ id, createdAt, failure }) => ({
    id,
    createdAt,
    status: id === sendingItemId ? 'sending' : (failure ?? (sendingItemId ? 'sending' : 'waiting')),
  }));
}

/** Returns the id of the scan that the queue item `itemId` became, once it has. */
export function useCompletedScanId(itemId: string | null): string | undefined {
  const { uploader } = useScanStores();
  return useStore(uploader.store, (state) => (itemId ? state.scanIds[itemId] : undefined));
}

/** Calls `listener` whenever a queue item receives its result. */
export function useScanCompletionListener(listener: () => void): void {
  const { uploader } = useScanStores();
  const notifyListener = useEffectEvent(listener);
  useEffect(
    () =>
      uploader.store.subscribe(({ scanIds }, previous) => {
        if (scanIds !== previous.scanIds) notifyListener();
      }),
    [uploader],
  );
}

export function useQueueActions(): QueueActions {
  const { queue, uploader, prefetcher } = useScanStores();
  const session = useSession();
  const api = useApi();

  return useMemo(() => {
    const context: UploadContext = {
      api,
      hasScansLeft: () => session.state.profile?.planState.scans.remaining !== 0,
      onPlanState: (planState) => session.setPlanState(planState),
      onScanSaved(scan) {
        // `useScanSync` repeats the download after a failure.
        prefetcher
          .addScan(scan)
          .then(() => prefetcher.downloadPending(api))
          .catch(() => undefined);
      },
    };
    return {
      addPhoto: (jpeg) => queue.addPhoto(jpeg),
      sendQueue: () => uploader.sendQueue(context),
      retryItem: (itemId) => uploader.retryItem(itemId, context),
      deleteItem: (itemId) => queue.deleteItem(itemId),
    };
  }, [api, session, queue, uploader, prefetcher]);
}
