import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Text } from '@/components';
import { colors, spacing, typography } from '@/theme';

const SLOW_AFTER_MS = 8000;

export function IdentifyingStatus(): ReactElement {
  const { t } = useTranslation('scanner');
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View accessible aria-live="polite" style={styles.status}>
      <View style={styles.title}>
        <ActivityIndicator color={colors.brand} />
        <Text variant="screenTitle" color="brand">
          {t('status.sending.title')}
        </Text>
      </View>
      <Text variant="bodySmall" color="textMedium" align="center" style={styles.caption}>
        {t(isSlow ? 'slowConnection' : 'status.sending.text')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.md },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  caption: { minHeight: 2 * typography.bodySmall.lineHeight },
});
