import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ignoreNotFound } from '@/api';
import { Button, ConfirmDialog, useToast } from '@/components';
import { useErrorMessages } from '@/i18n';
import { useApi } from '@/session';
import { borderWidths, colors, spacing } from '@/theme';

import type { Entry } from '../entry';
import { removeCachedEntry, useCommunityMutation } from '../queries';
import { useDraftStore } from '../submit/DraftStore';

interface AuthorActionsProps {
  entry: Entry;
  onDeleted?: () => void;
}

export function AuthorActions({ entry, onDeleted }: AuthorActionsProps): ReactElement {
  const { t } = useTranslation(['community', 'common']);
  const { getErrorMessage } = useErrorMessages();
  const api = useApi();
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const showToast = useToast();
  const draftStore = useDraftStore(entry.id);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const action = entry.status === 'approved' ? 'withdraw' : 'delete';
  const isEditable = entry.status === 'pending' || entry.status === 'rejected';

  const deletion = useCommunityMutation({
    mutationFn: async () => {
      await api.delete(`/community/${entry.id}`).catch(ignoreNotFound);
      await draftStore.removeDraft();
    },
    onSuccess: () => {
      setIsDialogVisible(false);
      showToast(t(`submissions.${action}.done`));
      removeCachedEntry(queryClient, entry.id);
    },
  });

  return (
    <View style={styles.row}>
      <Button
        isCompact
        variant="dangerText"
        icon={action === 'withdraw' ? 'arrow-undo-outline' : 'trash-outline'}
        label={t(`submissions.${action}.label`)}
        onPress={() => setIsDialogVisible(true)}
      />
      {isEditable && (
        <Button
          isCompact
          variant="tinted"
          icon="create-outline"
          label={t('common:actions.edit')}
          onPress={() => navigation.navigate('Submit', { entry })}
        />
      )}
      <ConfirmDialog
        isDestructive
        isVisible={isDialogVisible}
        title={t(`submissions.${action}.title`)}
        message={t(`submissions.${action}.message`)}
        confirmLabel={t(`submissions.${action}.confirm`)}
        isBusy={deletion.isPending}
        error={deletion.isError ? getErrorMessage(deletion.error) : undefined}
        onConfirm={() => deletion.mutate(undefined, { onSuccess: () => onDeleted?.() })}
        onCancel={() => setIsDialogVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    paddingTop: spacing.sm,
    borderTopWidth: borderWidths.hairline,
    borderTopColor: colors.divider,
  },
});
