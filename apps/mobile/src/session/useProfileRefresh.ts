import { useQuery } from '@tanstack/react-query';

import type { Schemas } from '@/api';

import { useApi, useSession, useSessionState } from './hooks';

/** Invalidate this key to fetch the profile and the plan state again. */
export const PROFILE_QUERY_KEY = ['profile'];

/** Fetches the profile on launch, reconnect, foreground and language change. */
export function useProfileRefresh(): void {
  const session = useSession();
  const api = useApi();
  const language = useSessionState((state) => state.language);

  useQuery({
    queryKey: [...PROFILE_QUERY_KEY, language],
    gcTime: 0,
    async queryFn({ signal }) {
      const planStateBefore = session.state.profile?.planState;
      const { data: profile } = await api.get<Schemas['Profile']>('/me', { signal });
      // A scan or purchase that finished meanwhile has the newer counters.
      if (session.state.profile?.planState === planStateBefore) session.setProfile(profile);
      return profile;
    },
  });
}
