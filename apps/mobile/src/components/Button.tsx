import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { borderWidths, type ColorName, colors, radii, sizes, spacing } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  filled: { fill: 'brand', outline: 'brand', foreground: 'onBrand' },
  outlined: { fill: 'surface', outline: 'brand', foreground: 'brand' },
  tinted: { fill: 'brandTint', outline: 'brandTint', foreground: 'brand' },
  text: { fill: 'transparent', outline: 'transparent', foreground: 'brand' },
  danger: { fill: 'danger', outline: 'danger', foreground: 'onDanger' },
  dangerOutlined: { fill: 'surface', outline: 'danger', foreground: 'danger' },
  dangerText: { fill: 'transparent', outline: 'transparent', foreground: 'danger' },
} as const satisfies Record<string, Record<string, ColorName>>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isCompact = false,
  isBusy = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const { fill, outline, foreground } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      isDisabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        isCompact && styles.compact,
        isBusy && styles.busy,
        { backgroundColor: colors[fill], borderColor: colors[outline] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      {!isBusy && icon && <Icon name={icon} size={isCompact ? 18 : 20} color={foreground} />}
      <Text
        variant={isCompact ? 'labelSmall' : 'label'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: borderWidths.outline,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  busy: { opacity: 1 },
  label: { flexShrink: 1 },
});
