import { useEffect } from 'react';
import { useStore } from 'zustand';

import { startRetryLoop, useIsOnlineInForeground } from '@/services';
import { useApi, useProfile } from '@/session';

import { useScanRestore, useServerDeletions } from './libraryHooks';
import { isSendable } from './queuedScan';
import { useQueueActions } from './queueHooks';
import { useScanStores } from './ScansProvider';

/** Sends what waits on the phone, on launch, reconnect and foreground. Call it once, at the root. */
export function useScanSync(): void {
  const { queue, library, prefetcher } = useScanStores();
  const { sendQueue } = useQueueActions();
  const api = useApi();
  const canSend = useIsOnlineInForeground();
  const hasScansLeft = useProfile().planState.scans.remaining > 0;
  const hasPhotos = useStore(queue.store, ({ items }) =>
    items.some((item) => isSendable(item, hasScansLeft)),
  );
  const hasDeletions = useStore(library.store, (state) => state.pendingDeletionIds.length > 0);

  useScanRestore();
  useServerDeletions();

  useEffect(() => {
    if (canSend && hasPhotos) return startRetryLoop(sendQueue);
  }, [canSend, hasPhotos, sendQueue]);

  useEffect(() => {
    if (canSend && hasDeletions) return startRetryLoop(() => library.sendDeletions(api));
  }, [canSend, hasDeletions, library, api]);

  useEffect(() => {
    if (canSend) prefetcher.downloadPending(api).catch(() => undefined);
  }, [canSend, prefetcher, api]);
}
