import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, colors, radii, sizes, type Tone, tones } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Draws a filled circle in this tone; without it the button is a bare icon in `color`. */
  tone?: Tone;
  color?: ColorName;
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  tone,
  color = 'brand',
  size = sizes.touchTarget,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const { fill, foreground } = tone
    ? tones[tone]
    : ({ fill: 'transparent', foreground: color } as const);
  return (
    <Touchable
      style={[styles.button, { width: size, height: size, backgroundColor: colors[fill] }]}
      {...touchableProps}
    >
      <Icon name={icon} size={24} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
