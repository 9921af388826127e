import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components';
import { MAX_QUEUED_SCANS, QueuedPhoto, useQueuedScans } from '@/scans';
import { colors, radii, sizes, spacing } from '@/theme';

/** The state of the next photo in the queue. It opens the Library, which lists them all. */
export function QueueSummary(): ReactElement | null {
  const { t } = useTranslation('scanner');
  const navigation = useNavigation();
  const items = useQueuedScans();
  const shownItem = items.find((item) => item.status === 'sending') ?? items[0];
  if (!shownItem) return null;

  return (
    <Touchable
      style={styles.summary}
      onPress={() =>
        navigation.navigate('Tabs', { screen: 'Library', params: { segment: 'scans' } })
      }
    >
      <QueuedPhoto itemId={shownItem.id} style={styles.photo} />
      <View style={styles.texts}>
        <Text variant="labelSmall">{t(`status.${shownItem.status}.title`)}</Text>
        <Text variant="caption" color="textMedium">
          {t('queueCount', { count: items.length, limit: MAX_QUEUED_SCANS })}
        </Text>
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
  photo: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.thumbnail },
  texts: { flex: 1 },
});
