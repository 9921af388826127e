import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, type BadgeProps, Text } from '@/components';
import { colors, radii, spacing } from '@/theme';

import type { Entry } from '../entry';

const STATUS_BADGES: Record<Entry['status'], Omit<BadgeProps, 'label'>> = {
  pending: { tone: 'warning', icon: 'time' },
  approved: { tone: 'solid', icon: 'checkmark-circle' },
  rejected: { tone: 'danger', icon: 'close-circle' },
  removed: { tone: 'neutral', icon: 'remove-circle' },
};

/** The status of an entry, with its cause when a moderator or reports changed it. */
export function EntryStatus({ entry }: { entry: Entry }): ReactElement {
  const { t } = useTranslation('community');
  return (
    <View style={styles.container}>
      <Badge label={t(`statuses.${entry.status}`)} {...STATUS_BADGES[entry.status]} />
      {entry.status === 'pending' && entry.reportCount > 0 && (
        <View style={styles.inset}>
          <Text variant="bodySmall">{t('submissions.reported')}</Text>
        </View>
      )}
      {entry.rejectReason ? (
        <View style={styles.inset}>
          <Text variant="labelSmall" color="textMedium">
            {t('submissions.reason')}
          </Text>
          <Text variant="bodySmall">{entry.rejectReason}</Text>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  inset: {
    gap: spacing.xxs,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.neutralFill,
  },
});
