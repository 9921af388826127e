import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, ConfirmDialog, IconButton, Text } from '@/components';
import { useFormatters } from '@/i18n';
import { isFailurePermanent, QueuedPhoto, type QueuedScanView, useQueueActions } from '@/scans';
import { useIsSignedIn } from '@/session';
import { colors, spacing } from '@/theme';

import { rowStyles } from './rowStyles';

/** The queued photos, newest first like the results that they will become. */
export function QueuedScanRows({ items }: { items: QueuedScanView[] }): ReactElement {
  return (
    <View style={styles.rows}>
      {[...items].reverse().map((item) => (
        <QueuedScanRow key={item.id} item={item} />
      ))}
    </View>
  );
}

function QueuedScanRow({ item }: { item: QueuedScanView }): ReactElement {
  const { id, status, createdAt } = item;
  const { t } = useTranslation(['library', 'scanner', 'common']);
  const { formatDateTime } = useFormatters();
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  const { retryItem, deleteItem } = useQueueActions();
  const [isConfirming, setIsConfirming] = useState(false);
  const isPermanent = isFailurePermanent(status);

  const action =
    status === 'quota'
      ? {
          label: t('queue.seePlans'),
          onPress: () => navigation.navigate('Plans', { reachedLimit: 'scans' }),
        }
      : { label: t('common:actions.retry'), onPress: () => retryItem(id) };

  return (
    <Card isCompact style={[rowStyles.row, styles.pending]}>
      <QueuedPhoto itemId={id} style={rowStyles.photo} />
      <View style={rowStyles.texts}>
        <Text variant="labelSmall" color={isPermanent ? 'danger' : 'text'} aria-live="polite">
          {isSignedIn ? t(`scanner:status.${status}.title`) : t('queue.signInToSend')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatDateTime(new Date(createdAt))}
        </Text>
        {isSignedIn && !isPermanent && (
          <Button
            {...action}
            variant="tinted"
            isCompact
            isBusy={status === 'sending'}
            style={styles.action}
          />
        )}
      </View>
      <IconButton
        icon="trash-outline"
        color="textMedium"
        label={t('queue.delete')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t('queue.deleteTitle')}
        message={t('queue.deleteText')}
        confirmLabel={t('common:actions.delete')}
        onConfirm={() => deleteItem(id)}
        onCancel={() => setIsConfirming(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.md },
  pending: { borderStyle: 'dashed', borderColor: colors.controlOutline },
  action: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
