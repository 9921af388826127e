import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from './Badge';
import { Touchable } from './Touchable';

interface QuotaBadgeProps {
  kind: 'scans' | 'queries';
  remaining: number;
  /** A fair-use plan shows no number until its cap is reached. */
  isFairUse?: boolean;
  onPress?: () => void;
}

export function QuotaBadge({
  kind,
  remaining,
  isFairUse = false,
  onPress,
}: QuotaBadgeProps): ReactElement {
  const { t } = useTranslation();
  const isExhausted = remaining === 0;
  const label =
    isFairUse && !isExhausted ? t('quota.unlimited') : t(`quota.${kind}`, { count: remaining });
  const badge = <Badge label={label} tone={isExhausted ? 'warning' : 'brand'} />;

  if (!onPress) return badge;
  return (
    <Touchable label={label} onPress={onPress} style={styles.target}>
      {badge}
    </Touchable>
  );
}

const styles = StyleSheet.create({ target: { justifyContent: 'center' } });
