import { type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api';
import { useToast } from '@/components';
import { useApi } from '@/session';

import type { Entry } from '../entry';
import { removeCachedEntry, useCommunityMutation } from '../queries';

export type DecisionAction = 'approve' | 'reject' | 'remove';

export function isOutdatedError(error: unknown): boolean {
  return hasErrorCode(error, 'conflict', 'not_found');
}

/** Decides the revision of `entry` that is on screen. An outdated revision reloads the entry. */
export function useDecision(
  entry: Entry,
  action: DecisionAction,
): UseMutationResult<unknown, Error, { reason?: string }> {
  const { t } = useTranslation('moderation');
  const api = useApi();
  const queryClient = useQueryClient();
  const showToast = useToast();
  return useCommunityMutation<unknown, { reason?: string }>({
    mutationFn: ({ reason }) =>
      api.post(`/moderation/${entry.id}/${action}`, { revision: entry.revision, reason }),
    onSuccess: () => {
      showToast(t(`${action}.done`));
      removeCachedEntry(queryClient, entry.id);
    },
    onError: (error) => {
      if (isOutdatedError(error)) showToast(t('conflict'));
    },
  });
}
