import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { type Session, useApi, useSession } from '@/session';

/**
 * The response to a deletion can be lost, or overtaken by a 401 for another request. A session that
 * ends after the user asked for deletion is therefore treated as deleted.
 */
function eraseAccountOnExpiry(session: Session): void {
  const unsubscribe = session.store.subscribe(({ sessionId, hasExpired }) => {
    if (sessionId) return;
    unsubscribe();
    if (hasExpired) void session.eraseAccount();
  });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const api = useApi();
  const session = useSession();
  return useMutation({
    async mutationFn() {
      eraseAccountOnExpiry(session);
      await api.delete('/me');
      await session.eraseAccount();
    },
  });
}
