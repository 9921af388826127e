import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Sheet, Text } from '@/components';
import { isFailurePermanent, QueuedPhoto, type QueuedScanView, useQueueActions } from '@/scans';
import { useIsSignedIn } from '@/session';
import { radii } from '@/theme';

interface QueuedScanSheetProps {
  item: QueuedScanView;
  title: string;
  onClose: () => void;
}

export function QueuedScanSheet({ item, title, onClose }: QueuedScanSheetProps): ReactElement {
  const { id, status } = item;
  const { t } = useTranslation(['library', 'scanner', 'common']);
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  const { retryItem, deleteItem } = useQueueActions();
  const canBeSent = isSignedIn && !isFailurePermanent(status);

  function openPlans(): void {
    onClose();
    navigation.navigate('Plans', { reachedLimit: 'scans' });
  }

  return (
    <Sheet isVisible title={title} onClose={onClose}>
      {status !== 'missingPhoto' && <QueuedPhoto itemId={id} style={styles.photo} />}
      {isSignedIn && <Text color="textMedium">{t(`scanner:status.${status}.text`)}</Text>}
      {canBeSent && status === 'quota' && (
        <Button label={t('queue.seePlans')} onPress={openPlans} />
      )}
      {canBeSent && status !== 'quota' && (
        <Button
          icon="refresh"
          label={t('common:actions.retry')}
          isBusy={status === 'sending'}
          onPress={() => retryItem(id)}
        />
      )}
      <Button
        variant="dangerText"
        icon="trash-outline"
        label={t('queue.delete')}
        onPress={() => deleteItem(id)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 16 / 9, borderRadius: radii.panel },
});
