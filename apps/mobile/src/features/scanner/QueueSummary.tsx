import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, IconDisc, Text, Touchable } from '@/components';
import {
  MAX_QUEUED_SCANS,
  QueuedPhoto,
  type QueuedScanStatus,
  useQueuedScans,
  useScanCompletionListener,
} from '@/scans';
import { colors, radii, sizes, spacing } from '@/theme';

const WAITING_STATUSES: QueuedScanStatus[] = ['sending', 'waiting', 'connection', 'timeout'];

/** The state of the queue, or that it has produced a result. Pressing it opens the Library. */
export function QueueSummary(): ReactElement | null {
  const { t } = useTranslation('scanner');
  const navigation = useNavigation();
  const items = useQueuedScans();
  const newestItem = items.at(-1);
  const [hasNewResult, setHasNewResult] = useState(false);

  useScanCompletionListener(() => setHasNewResult(navigation.isFocused()));
  useFocusEffect(useCallback(() => () => setHasNewResult(false), []));

  if (!newestItem && !hasNewResult) return null;

  const hasFailed = newestItem && !WAITING_STATUSES.includes(newestItem.status);
  const openLibrary = () =>
    navigation.navigate('Tabs', { screen: 'Library', params: { segment: 'scans' } });

  return (
    <Touchable
      style={[styles.summary, !newestItem && styles.finished, hasFailed && styles.failed]}
      onPress={openLibrary}
    >
      {newestItem ? (
        <QueuedPhoto itemId={newestItem.id} style={styles.photo} />
      ) : (
        <IconDisc icon="checkmark" tone="solid" size={sizes.touchTarget} />
      )}
      <View aria-live="polite" style={styles.texts}>
        <Text variant="labelSmall">
          {newestItem ? t(`status.${newestItem.status}.title`) : t('resultReady')}
        </Text>
        {newestItem && (
          <Text variant="caption" color="textMedium">
            {t('queueCount', { count: items.length, limit: MAX_QUEUED_SCANS })}
          </Text>
        )}
      </View>
      <Icon name="chevron-forward" color="text" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    borderRadius: radii.panel,
    backgroundColor: colors.offlineFill,
  },
  finished: { backgroundColor: colors.brandTint },
  failed: { backgroundColor: colors.warningFill },
  photo: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.thumbnail },
  texts: { flex: 1 },
});
