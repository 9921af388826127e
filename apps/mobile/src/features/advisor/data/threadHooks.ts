import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Page } from '@/api';

import { hasNewestReply, type ThreadChanges } from './ThreadRepository';
import type { Message, Thread } from './types';
import { useThreadRepository } from './useThreadRepository';

export interface ListState<Item> {
  /** The phone's copy, newest first. Null until it has been read or downloaded. */
  page: Page<Item> | null;
  refresh: UseQueryResult<null>;
  nextPage: UseMutationResult<void, Error, void>;
}

export function useThreads(): ListState<Thread> {
  const { threadList } = useThreadRepository();
  return {
    page: useQuery(threadList.storedQuery).data ?? null,
    refresh: useQuery(threadList.refreshQuery),
    nextPage: useMutation({ mutationFn: () => threadList.downloadNextPage() }),
  };
}

export function useThread(threadId: string | null): Thread | undefined {
  const { threadList } = useThreadRepository();
  // The list shows whether another phone has added messages.
  useQuery({ ...threadList.refreshQuery, enabled: threadId !== null });
  return useQuery(threadList.storedQuery).data?.results.find(({ id }) => id === threadId);
}

/** Downloads nothing while the phone has the thread's newest reply. */
export function useMessages(threadId: string | null): ListState<Message> {
  const messageList = useThreadRepository().getMessageList(threadId ?? '');
  const thread = useThread(threadId);
  const stored = useQuery({ ...messageList.storedQuery, enabled: threadId !== null });
  const page = stored.data ?? null;
  const isOutdated = thread ? !hasNewestReply(page, thread) : page === null;
  return {
    page,
    refresh: useQuery({
      ...messageList.refreshQuery,
      enabled: stored.isSuccess && isOutdated,
      staleTime: 0,
    }),
    nextPage: useMutation({ mutationFn: () => messageList.downloadNextPage() }),
  };
}

export function useUpdateThread(): UseMutationResult<void, Error, ThreadChanges & { id: string }> {
  const repository = useThreadRepository();
  return useMutation({ mutationFn: ({ id, ...changes }) => repository.updateThread(id, changes) });
}

/** Keeps the threads on the phone for offline reading. Call it once, at the signed-in root. */
export function useThreadSync(): void {
  const repository = useThreadRepository();
  const { isSuccess, dataUpdatedAt } = useQuery(repository.threadList.refreshQuery);
  useQuery({
    queryKey: ['advisor', 'sync', dataUpdatedAt],
    enabled: isSuccess,
    gcTime: 0,
    queryFn: () => repository.syncMessageFiles().then(() => null),
  });
}
