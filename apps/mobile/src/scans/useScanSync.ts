import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useIsForeground, useIsOnline } from '@/services';
import { useApi, useProfile } from '@/session';

import { useScanRestore, useServerDeletions } from './libraryHooks';
import { isSendable } from './queuedScan';
import { useQueueActions } from './queueHooks';
import { useScanStores } from './ScansProvider';

const FIRST_RETRY_DELAY_MS = 20_000;
const MAX_RETRY_DELAY_MS = 10 * 60_000;

/**
 * Calls `send` now and then with exponential backoff, because leaving a captive portal or buying
 * data produces no network event. Returns the function that stops the calls.
 */
function startRetryLoop(send: () => Promise<void>): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;
  async function attemptSend(nextDelayMs: number): Promise<void> {
    await send().catch(() => undefined);
    if (isStopped) return;
    timer = setTimeout(attemptSend, nextDelayMs, Math.min(2 * nextDelayMs, MAX_RETRY_DELAY_MS));
  }
  void attemptSend(FIRST_RETRY_DELAY_MS);
  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
}

/** Sends what waits on the phone, on launch, reconnect and foreground. Call it once, at the root. */
export function useScanSync(): void {
  const { queue, library, prefetcher } = useScanStores();
  const { sendQueue } = useQueueActions();
  const api = useApi();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const canSend = isOnline && isForeground;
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
