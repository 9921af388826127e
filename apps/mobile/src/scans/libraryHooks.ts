import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { Schemas } from '@/api';
import { useAccount, useApi, useIsSignedIn, useSessionState } from '@/session';

import { applyServerDeletions } from './applyServerDeletions';
import { restoreScans } from './restoreScans';
import { useScanStores } from './ScansProvider';
import type { ScanSummary } from './scanSummary';

/** Invalidate this key to fetch the scans that the account made on another phone. */
export const SCAN_RESTORE_QUERY_KEY = ['scanRestore'];

/** Returns null until the index has been read. */
export function useScanSummaries(): ScanSummary[] | null {
  return useStore(useScanStores().library.store, (state) =>
    state.isLoaded ? state.summaries : null,
  );
}

/** A `no_plant` scan is a notice, not a result: it is deleted once the user has seen it. */
export function useScan(scanId: string): UseQueryResult<Schemas['Scan'] | null> {
  const { library } = useScanStores();
  const api = useApi();
  const isSignedIn = useIsSignedIn();
  const query = useQuery({
    queryKey: ['scan', scanId],
    queryFn: () => library.getScan(scanId, isSignedIn ? api : null),
    staleTime: Infinity,
    gcTime: 0,
  });

  const isNotice = query.data?.status === 'no_plant';
  useEffect(() => {
    if (isNotice) return () => void library.deleteScan(scanId).catch(() => undefined);
  }, [isNotice, library, scanId]);

  return query;
}

/** Deletes from the phone at once; the server follows when there is a connection. */
export function useDeleteScan(): UseMutationResult<void, Error, string> {
  const { library } = useScanStores();
  return useMutation({ mutationFn: (scanId: string) => library.deleteScan(scanId) });
}

/** Runs once per sign-in, and again on `refetch` or after an interruption. */
export function useScanRestore(): UseQueryResult<null> {
  const { library } = useScanStores();
  const { storage } = useAccount();
  const api = useApi();
  const queryClient = useQueryClient();
  const sessionId = useSessionState((state) => state.sessionId);

  return useQuery({
    queryKey: SCAN_RESTORE_QUERY_KEY,
    enabled: sessionId !== null,
    staleTime: Infinity,
    async queryFn() {
      const isForced = queryClient.getQueryData(SCAN_RESTORE_QUERY_KEY) !== undefined;
      if (sessionId) await restoreScans({ api, storage, library, sessionId, isForced });
      if (isForced) await applyServerDeletions(api, storage, library);
      return null;
    },
  });
}

/** Follows the deletions made on other phones, on launch, reconnect and foreground. */
export function useServerDeletions(): void {
  const { library } = useScanStores();
  const { storage } = useAccount();
  const api = useApi();
  useQuery({
    queryKey: ['scanDeletions'],
    queryFn: () => applyServerDeletions(api, storage, library).then(() => null),
  });
}
