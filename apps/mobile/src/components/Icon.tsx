import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';

import { type ColorName, colors } from '@/theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the text or label beside an icon carries its meaning. */
export function Icon({ name, size = 20, color = 'brand' }: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
