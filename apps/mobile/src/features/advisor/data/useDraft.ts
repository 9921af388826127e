import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useAccount, useSession } from '@/session';

import { Draft } from './Draft';
import { readStoredDraft, writeStoredDraft } from './draftStorage';
import { useThreadRepository } from './useThreadRepository';

/** Returns the one `Draft` of `draftId` in this session, or undefined while it is being read. */
export function useDraft(draftId: string): Draft | undefined {
  const repository = useThreadRepository();
  const session = useSession();
  const { storage } = useAccount();

  return useQuery({
    queryKey: ['advisor', 'draft', draftId],
    staleTime: Infinity,
    placeholderData: keepPreviousData,
    queryFn: async () =>
      new Draft(
        {
          repository,
          saveDraft: (draft) => writeStoredDraft(storage, draftId, draft),
          onExchange: ({ planState }) => session.setPlanState(planState),
        },
        await readStoredDraft(storage, draftId).catch(() => null),
      ),
  }).data;
}
