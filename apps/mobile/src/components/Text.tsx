import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, colors, fonts, type TextVariant, typography } from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  isItalic?: boolean;
}

export const MAX_FONT_SCALE = 2;

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isItalic = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const isBold = typography[variant].fontFamily !== fonts.regular;
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        isItalic && { fontFamily: isBold ? fonts.boldItalic : fonts.italic },
        style,
      ]}
      {...textProps}
    />
  );
}
