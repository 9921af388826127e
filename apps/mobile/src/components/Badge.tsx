import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, type Tone, tones } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'brand', icon }: BadgeProps): ReactElement {
  const { fill, foreground } = tones[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
        {icon && <Icon name={icon} size={14} color={foreground} />}
        <Text variant="badge" color={foreground} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The row keeps the badge at its content width in a column and centred in a row.
  container: { flexDirection: 'row', flexShrink: 1, maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.panel,
  },
  label: { flexShrink: 1 },
});
