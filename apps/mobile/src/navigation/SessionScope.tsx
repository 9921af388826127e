import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { MediaProvider } from '@/media';
import { ScansProvider } from '@/scans';
import { useSessionState } from '@/session';

/** Remounts `children` when the session or the account changes, so no state carries over. */
export function SessionScope({ children }: { children: ReactNode }): ReactElement {
  const accountId = useSessionState((state) => state.account?.id);
  const sessionId = useSessionState((state) => state.sessionId);
  const queryClient = useSessionState((state) => state.connection.queryClient);

  const content = (
    <QueryClientProvider key={sessionId} client={queryClient}>
      {children}
    </QueryClientProvider>
  );
  if (!accountId) return content;
  return (
    <MediaProvider key={accountId}>
      <ScansProvider>{content}</ScansProvider>
    </MediaProvider>
  );
}
