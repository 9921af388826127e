import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api';
import { Button, ConfirmDialog, useToast } from '@/components';
import { useErrorMessages } from '@/i18n';
import { useApi } from '@/session';

import { QUERY_KEYS, updateCachedEntries, useCommunityMutation } from '../queries';

interface HideAuthorButtonProps {
  entryId: string;
  author: Schemas['Author'];
}

export function HideAuthorButton({ entryId, author }: HideAuthorButtonProps): ReactElement {
  const { t } = useTranslation(['community', 'common']);
  const { getErrorMessage } = useErrorMessages();
  const api = useApi();
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const showToast = useToast();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const hiding = useCommunityMutation({
    mutationFn: () => api.post(`/community/${entryId}/hide-author`),
    onSuccess: () => {
      setIsDialogVisible(false);
      showToast(t('hideAuthor.done', { author: author.displayName }));
      updateCachedEntries(queryClient, QUERY_KEYS.published, (entries) =>
        entries.filter((entry) => entry.author?.id !== author.id),
      );
    },
  });

  return (
    <>
      <Button
        variant="text"
        icon="eye-off-outline"
        label={t('hideAuthor.open')}
        onPress={() => setIsDialogVisible(true)}
      />
      <ConfirmDialog
        isVisible={isDialogVisible}
        title={t('hideAuthor.title', { author: author.displayName })}
        message={t('hideAuthor.message', { tab: t('common:tabs.community') })}
        confirmLabel={t('hideAuthor.confirm')}
        isBusy={hiding.isPending}
        error={hiding.isError ? getErrorMessage(hiding.error) : undefined}
        onConfirm={() => hiding.mutate(undefined, { onSuccess: () => navigation.goBack() })}
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  );
}
