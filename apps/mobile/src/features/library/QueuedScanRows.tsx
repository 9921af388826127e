import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Card, Icon, Text } from '@/components';
import { useFormatters } from '@/i18n';
import { isFailurePermanent, QueuedPhoto, type QueuedScanView } from '@/scans';
import { useIsSignedIn } from '@/session';
import { colors, spacing } from '@/theme';

import { QueuedScanSheet } from './QueuedScanSheet';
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
  const { t } = useTranslation(['library', 'scanner']);
  const { formatDateTime } = useFormatters();
  const isSignedIn = useIsSignedIn();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = isSignedIn ? t(`scanner:status.${item.status}.title`) : t('queue.signInToSend');

  return (
    <>
      <Card isCompact style={[rowStyles.row, styles.pending]} onPress={() => setIsSheetOpen(true)}>
        <QueuedPhoto itemId={item.id} style={rowStyles.photo} />
        <View style={rowStyles.texts}>
          <Text variant="label" color={isFailurePermanent(item.status) ? 'danger' : 'text'}>
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatDateTime(new Date(item.createdAt))}
          </Text>
        </View>
        {item.status === 'sending' ? (
          <ActivityIndicator color={colors.brand} />
        ) : (
          <Icon name="ellipsis-vertical" color="textMedium" />
        )}
      </Card>
      {isSheetOpen && (
        <QueuedScanSheet item={item} title={title} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.md },
  pending: {
    borderStyle: 'dashed',
    borderColor: colors.controlOutline,
    backgroundColor: colors.brandTrack,
  },
});
