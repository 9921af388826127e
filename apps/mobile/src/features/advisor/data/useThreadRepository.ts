import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useAccount, useApi } from '@/session';

import { ThreadRepository } from './ThreadRepository';

export function useThreadRepository(): ThreadRepository {
  const api = useApi();
  const { storage } = useAccount();
  const queryClient = useQueryClient();
  return useMemo(
    () => new ThreadRepository({ api, storage, queryClient }),
    [api, storage, queryClient],
  );
}
