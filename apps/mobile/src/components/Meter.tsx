import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/theme';

import { Text } from './Text';

interface MeterProps {
  label: string;
  valueText: string;
  /** Clamped to [0, 1]. */
  fraction: number;
  color?: 'brand' | 'warning' | 'danger';
}

export function Meter({ label, valueText, fraction, color = 'brand' }: MeterProps): ReactElement {
  const percent = Math.min(Math.max(fraction, 0), 1) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuetext={valueText}
      style={styles.meter}
    >
      <View style={styles.labelRow}>
        <Text variant="bodySmall" color="textMedium" style={styles.label}>
          {label}
        </Text>
        <Text variant="label" color={color}>
          {valueText}
        </Text>
      </View>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: 6 },
  labelRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  label: { flexGrow: 1 },
  track: { borderRadius: radii.round, backgroundColor: colors.brandTint },
  bar: { height: 8, borderRadius: radii.round },
});
