import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useApi, useSession } from '@/session';

/** If the response is lost, the next request gets a 401 that erases the phone's data. */
export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const api = useApi();
  const session = useSession();
  return useMutation({
    async mutationFn() {
      await api.delete('/me');
      await session.eraseAccount();
    },
  });
}
