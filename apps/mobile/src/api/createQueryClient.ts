import { QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The reported network state can be wrong, so a request is always attempted. It fails early
      // and the screen offers Retry; hidden retries would spend the user's data.
      queries: { networkMode: 'always', retry: false, refetchOnReconnect: true, staleTime: 60_000 },
      mutations: { networkMode: 'always' },
    },
  });
}
