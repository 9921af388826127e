import { useEffect } from 'react';
import { useStore } from 'zustand';

import { startRetryLoop, useIsOnlineInForeground } from '@/services';

import { useSession } from './hooks';

/** Revokes the tokens of ended sessions, whoever is signed in. Call it once, at the root. */
export function useTokenRevocation(): void {
  const { revocationQueue } = useSession();
  const canSend = useIsOnlineInForeground();
  const hasTokens = useStore(revocationQueue.store, ({ tokens }) => tokens.length > 0);

  useEffect(() => {
    if (canSend && hasTokens) return startRetryLoop(() => revocationQueue.revokeTokens());
  }, [canSend, hasTokens, revocationQueue]);
}
