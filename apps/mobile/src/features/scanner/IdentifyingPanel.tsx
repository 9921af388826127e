import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button, Notice } from '@/components';
import { isFailurePermanent, QueuedPhoto, type QueuedScanStatus, useQueueActions } from '@/scans';
import { radii, spacing } from '@/theme';

import { IdentifyingStatus } from './IdentifyingStatus';

interface IdentifyingPanelProps {
  itemId: string;
  status: QueuedScanStatus;
  onClose: () => void;
}

/** The photo that the user is waiting for, with its progress or its failure. */
export function IdentifyingPanel({ itemId, status, onClose }: IdentifyingPanelProps): ReactElement {
  const { t } = useTranslation(['scanner', 'common']);
  const { retryItem, deleteItem } = useQueueActions();
  const isWaiting = status === 'waiting' || status === 'connection';
  const isPermanent = isFailurePermanent(status);

  function takeAnotherPhoto(): void {
    if (isPermanent) void deleteItem(itemId);
    onClose();
  }

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <QueuedPhoto itemId={itemId} style={styles.photo} />
      {status === 'sending' ? (
        <IdentifyingStatus />
      ) : (
        <Notice
          severity={isWaiting ? 'offline' : 'error'}
          title={t(`status.${status}.title`)}
          message={t(`status.${status}.text`)}
        />
      )}
      {status !== 'sending' && !isPermanent && (
        <Button
          icon="refresh"
          label={t('common:actions.retry')}
          onPress={() => retryItem(itemId)}
        />
      )}
      <Button
        variant={isPermanent ? 'filled' : 'text'}
        label={t('takeAnother')}
        onPress={takeAnotherPhoto}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md },
  photo: { flex: 1, minHeight: 140, borderRadius: radii.card },
});
