import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

export function DisclaimerFooter(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.footer}>
      <Icon name="school-outline" size={18} color="textSecondary" />
      <Text variant="bodySmall" color="textSecondary" style={styles.text}>
        {t('disclaimer.text')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm, padding: spacing.xs },
  text: { flex: 1 },
});
