import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmergencyButton, Icon, Text } from '@/components';
import { colors, radii, spacing } from '@/theme';

/** A single row, because it stays on screen while stored replies are read. */
export function OfflineNotice(): ReactElement {
  const { t } = useTranslation('advisor');
  return (
    <View style={styles.notice}>
      <Icon name="cloud-offline" size={20} color="text" />
      <Text aria-live="polite" variant="labelSmall" style={styles.message}>
        {t('offline')}
      </Text>
      <EmergencyButton hasLabel />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.panel,
    backgroundColor: colors.offlineFill,
  },
  message: { flex: 1, minWidth: 100 },
});
