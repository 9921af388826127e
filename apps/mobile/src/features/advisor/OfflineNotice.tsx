import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { EmergencyButton, Icon, Text } from '@/components';
import { colors, radii, spacing } from '@/theme';

const MIN_MESSAGE_WIDTH = 100;

/** A single row, because it stays on screen while stored replies are read. */
export function OfflineNotice(): ReactElement {
  const { t } = useTranslation('advisor');
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.notice}>
      <Icon name="cloud-offline" size={20} color="text" />
      <Text
        aria-live="polite"
        variant="labelSmall"
        style={{ flex: 1, minWidth: MIN_MESSAGE_WIDTH * fontScale }}
      >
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
});
