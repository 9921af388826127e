import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, IconButton } from '@/components';
import { useErrorMessages } from '@/i18n';

import type { DraftStore } from './DraftStore';

export function DiscardButton({ store }: { store: DraftStore }): ReactElement {
  const { t } = useTranslation('community');
  const { getErrorMessage } = useErrorMessages();
  const navigation = useNavigation();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const removal = useMutation({
    mutationFn: () => store.removeDraft(),
    onSuccess: () => {
      setIsDialogVisible(false);
      navigation.goBack();
    },
  });
  return (
    <>
      <IconButton
        icon="trash-outline"
        color="textMedium"
        label={t('discard.open')}
        onPress={() => setIsDialogVisible(true)}
      />
      <ConfirmDialog
        isDestructive
        isVisible={isDialogVisible}
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
        isBusy={removal.isPending}
        error={removal.isError ? getErrorMessage(removal.error) : undefined}
        onConfirm={removal.mutate}
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  );
}
