import {
  type InfiniteData,
  keepPreviousData,
  type QueryClient,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';

import type { Page } from '@/api';
import { useApi } from '@/session';

import type { Entry } from './entry';

/** Live events invalidate the prefix `all`. */
export const QUERY_KEYS = {
  all: ['community'],
  lists: ['community', 'lists'],
  published: ['community', 'lists', 'published'],
  own: ['community', 'lists', 'own'],
  queue: ['community', 'lists', 'queue'],
  detail: ['community', 'detail'],
  draft: ['community', 'draft'],
  hiddenAuthors: ['community', 'hiddenAuthors'],
} as const;

type EntryPages = InfiniteData<Page<Entry>>;

export function usePagedQuery<Item>(
  keyPrefix: QueryKey,
  path: string,
  params: object = {},
): UseInfiniteQueryResult<Item[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: [...keyPrefix, params],
    queryFn: async ({ pageParam, signal }) =>
      (await api.get<Page<Item>>(path, { params: { ...params, cursor: pageParam }, signal })).data,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: (data) => data.pages.flatMap((page) => page.results),
    placeholderData: keepPreviousData,
  });
}

/** Refetches after a failure too, which can be a lost response or an outdated entry. */
export function useCommunityMutation<Result, Variables = void>(
  options: Omit<UseMutationOptions<Result, Error, Variables>, 'onSettled'>,
): UseMutationResult<Result, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    ...options,
    onSettled: () => void queryClient.invalidateQueries({ queryKey: QUERY_KEYS.all }),
  });
}

export function findCachedEntry(queryClient: QueryClient, entryId: string): Entry | undefined {
  return queryClient
    .getQueriesData<EntryPages>({ queryKey: QUERY_KEYS.lists })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.results)
    .find((entry) => entry.id === entryId);
}

/** Shows a change in the lists under `queryKey` without waiting for their refetch. */
export function updateCachedEntries(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updateEntries: (entries: Entry[]) => Entry[],
): void {
  queryClient.setQueriesData<EntryPages>(
    { queryKey },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({ ...page, results: updateEntries(page.results) })),
      },
  );
}

export function removeCachedEntry(queryClient: QueryClient, entryId: string): void {
  updateCachedEntries(queryClient, QUERY_KEYS.lists, (entries) =>
    entries.filter((entry) => entry.id !== entryId),
  );
}
