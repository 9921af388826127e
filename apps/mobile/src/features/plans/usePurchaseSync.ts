import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { ApiError } from '@/api';
import { useServices } from '@/services';

import { useSendPurchases } from './useSendPurchases';

export const PURCHASE_SYNC_QUERY_KEY = ['purchaseSync'];

const RETRY_INTERVAL_MS = 120_000;

/** Sends unfinished purchases on launch, reconnect, foreground and each change at the store. */
export function usePurchaseSync(): void {
  const { billing } = useServices();
  const sendPurchases = useSendPurchases();

  const { refetch } = useQuery({
    queryKey: PURCHASE_SYNC_QUERY_KEY,
    queryFn: async () => sendPurchases(await billing.listUnfinishedPurchases()),
    staleTime: 0,
    refetchInterval: (query) => query.state.error instanceof ApiError && RETRY_INTERVAL_MS,
  });

  useEffect(() => billing.onChange(() => void refetch()), [billing, refetch]);
}
