import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconDisc, Text } from '@/components';
import { spacing } from '@/theme';

export function PasskeyIntroduction(): ReactElement {
  const { t } = useTranslation('passkeys');
  return (
    <View style={styles.container}>
      <IconDisc icon="finger-print" size={72} />
      <Text align="center">{t('explanation')}</Text>
      <Text variant="bodySmall" color="textSecondary" align="center">
        {t('sharedPhone')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.md, paddingBottom: spacing.sm },
});
