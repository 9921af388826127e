import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';

import { SCAN_RESTORE_QUERY_KEY, useQueuedScans } from '@/scans';
import { useIsOnlineInForeground, useServices } from '@/services';
import { PROFILE_QUERY_KEY, useSession, useSessionState } from '@/session';

import { type ServerEvent, subscribeToEvents } from './subscribeToEvents';

const COMMUNITY_QUERY_KEY = ['community'];

/** Refetches what the server reports as changed. Call it once, at the signed-in root. */
export function useLiveEvents(): void {
  const services = useServices();
  const session = useSession();
  const queryClient = useQueryClient();
  const token = useSessionState((state) => state.connection.token);
  const canConnect = useIsOnlineInForeground();
  const hasQueuedScans = useQueuedScans().length > 0;
  const hasConnected = useRef(false);

  const refetchQueries = (queryKey: string[]) => queryClient.invalidateQueries({ queryKey });
  const getScanCount = () => session.state.profile?.planState.scans.used;

  /** A page of scans is large. A changed counter shows that another phone has added to it. */
  async function refetchProfileAndNewScans(): Promise<void> {
    const knownScanCount = getScanCount();
    await refetchQueries(PROFILE_QUERY_KEY);
    if (!hasQueuedScans && getScanCount() !== knownScanCount) {
      await refetchQueries(SCAN_RESTORE_QUERY_KEY);
    }
  }

  const handleEvent = useEffectEvent((event: ServerEvent) => {
    switch (event) {
      case 'ready':
        // The launch has just fetched everything; any later connection may have missed events.
        if (hasConnected.current) {
          void refetchProfileAndNewScans();
          void refetchQueries(COMMUNITY_QUERY_KEY);
        }
        hasConnected.current = true;
        return;
      case 'scanFinished':
        // A queued scan gets its result and the counters in its own response.
        if (!hasQueuedScans) void refetchProfileAndNewScans();
        return;
      case 'planChanged':
      case 'sessionRejected':
        // After a rejection this request gets a 401, which signs the user out.
        return void refetchQueries(PROFILE_QUERY_KEY);
      case 'entryModerated':
      case 'queueChanged':
        return void refetchQueries(COMMUNITY_QUERY_KEY);
    }
  });

  useEffect(() => {
    if (!token || !canConnect) return;
    return subscribeToEvents(services, token, (event) => handleEvent(event));
  }, [services, token, canConnect]);
}
