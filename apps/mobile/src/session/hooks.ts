import { createContext } from 'react';
import { useStore } from 'zustand';

import type { ApiClient, Schemas } from '@/api';
import { useRequiredContext } from '@/services';

import type { Account, Session, SessionState } from './Session';

export const SessionContext = createContext<Session | null>(null);

/** Returns the session's actions. Read its state with the other hooks, which subscribe. */
export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}

export function useSessionState<Value>(select: (state: SessionState) => Value): Value {
  return useStore(useSession().store, select);
}

export function useApi(): ApiClient {
  return useSessionState((state) => state.connection.api);
}

export function useIsSignedIn(): boolean {
  return useSessionState((state) => state.connection.token !== null);
}

/** For screens that need an account: signed in, or signed out with readable results. */
export function useAccount(): Account {
  const account = useSessionState((state) => state.account);
  if (!account) throw new Error('useAccount requires an account, but state.account is null.');
  return account;
}

/** The last profile that the server sent. It is stored, so it never loads and works offline. */
export function useProfile(): Schemas['Profile'] {
  const profile = useSessionState((state) => state.profile);
  if (!profile) throw new Error('useProfile requires an account, but state.profile is null.');
  return profile;
}
