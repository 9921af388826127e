import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton, Text } from '@/components';
import { spacing } from '@/theme';

const SLOW_REPLY_DELAY_MS = 8_000;

export function PendingReply(): ReactElement {
  const { t } = useTranslation('advisor');
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_REPLY_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={styles.pending}>
      <Text aria-live="polite" variant="labelSmall" color="brand">
        {t(isSlow ? 'waiting.slow' : 'waiting.started')}
      </Text>
      <Skeleton width="100%" height={14} />
      <Skeleton width="90%" height={14} />
      <Skeleton width="60%" height={14} />
    </View>
  );
}

const styles = StyleSheet.create({ pending: { gap: spacing.md } });
