import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { opacities, sizes } from '@/theme';

import { type HapticKind, playHaptic } from './haptics';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'disabled'> {
  onPress: () => void;
  /** Omit it only when the child text names the control. */
  label?: string;
  isDisabled?: boolean;
  haptic?: HapticKind;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a minimum target size, press feedback and a haptic. */
export function Touchable({
  onPress,
  label,
  isDisabled = false,
  haptic = 'selection',
  role = 'button',
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPress={() => {
        playHaptic(haptic);
        onPress();
      }}
      style={({ pressed }) => [
        { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
        pressed && { opacity: opacities.pressed },
        isDisabled && { opacity: opacities.disabled },
        style,
      ]}
      {...pressableProps}
    />
  );
}
