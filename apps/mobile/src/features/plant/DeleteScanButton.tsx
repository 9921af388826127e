import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api';
import { Button, ConfirmDialog, Text, useToast } from '@/components';
import { useErrorMessages, useFormatters } from '@/i18n';
import { useDeleteScan } from '@/scans';

export function DeleteScanButton({ scan }: { scan: Schemas['Scan'] }): ReactElement {
  const { t } = useTranslation(['plant', 'common']);
  const { getErrorMessage } = useErrorMessages();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const showToast = useToast();
  const deletion = useDeleteScan();
  const [isConfirming, setIsConfirming] = useState(false);

  // Deleting the scan unmounts this component, which would drop the callbacks of `mutate`.
  const deleteScan = (): void =>
    void deletion.mutateAsync(scan.id).then(
      () => {
        showToast(t('deletion.done'));
        navigation.goBack();
      },
      (error: unknown) => showToast(getErrorMessage(error)),
    );

  return (
    <View>
      <Text variant="caption" color="textSecondary" align="center">
        {t('scannedOn', { date: formatDate(scan.createdAt) })}
      </Text>
      <Button
        variant="dangerText"
        icon="trash-outline"
        label={t('common:actions.delete')}
        isBusy={deletion.isPending}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isDestructive
        isVisible={isConfirming}
        title={t('deletion.title')}
        message={t('deletion.message')}
        confirmLabel={t('deletion.confirm')}
        onConfirm={() => {
          setIsConfirming(false);
          deleteScan();
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </View>
  );
}
