import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { borderWidths, colors, radii, spacing } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Pick<TouchableProps, 'onPress' | 'isDisabled' | 'onLayout'> {
  label: string;
  icon?: IconName;
  isSelected?: boolean;
  role?: 'button' | 'radio' | 'checkbox' | 'tab';
  color?: 'brand' | 'danger';
}

/** The visible pill is inset in its touch target, so rows of chips need no vertical gap. */
export function Chip({
  label,
  icon,
  isSelected = false,
  role = 'button',
  color = 'brand',
  ...touchableProps
}: ChipProps): ReactElement {
  const foreground = isSelected ? 'onBrand' : color;
  const isCheckable = role === 'radio' || role === 'checkbox';
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={isCheckable ? isSelected : undefined}
      aria-selected={isCheckable ? undefined : isSelected}
      style={styles.target}
      {...touchableProps}
    >
      <View
        style={[
          styles.pill,
          role === 'tab' && styles.tab,
          color === 'danger' && styles.danger,
          isSelected && { backgroundColor: colors[color], borderColor: colors[color] },
        ]}
      >
        {icon && <Icon name={icon} size={16} color={foreground} />}
        <Text variant="labelSmall" color={foreground} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', justifyContent: 'center', paddingVertical: spacing.xs },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: radii.card,
    borderWidth: borderWidths.outline,
    borderColor: colors.chipOutline,
    backgroundColor: colors.surface,
  },
  tab: { borderRadius: radii.control },
  danger: { borderColor: colors.dangerOutline },
  label: { flexShrink: 1 },
});
