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
/** Text that is already large grows less, so that long words still fit on a line. */
const MAX_TITLE_SCALE = 1.5;

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isItalic = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const isTitle = typography[variant].fontSize >= typography.title.fontSize;
  const isBold = typography[variant].fontFamily !== fonts.regular;
  return (
    <NativeText
      maxFontSizeMultiplier={isTitle ? MAX_TITLE_SCALE : MAX_FONT_SCALE}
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
