import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { borderWidths, colors, radii, spacing, type Tone } from '@/theme';

import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface CardProps {
  children: ReactNode;
  title?: string;
  icon?: IconName;
  iconTone?: Tone;
  /** The smaller padding and radius of a list row. */
  isCompact?: boolean;
  /** Makes the whole card one button, named by `label` or else by its text. */
  onPress?: () => void;
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  title,
  icon,
  iconTone,
  isCompact = false,
  onPress,
  label,
  style,
}: CardProps): ReactElement {
  const cardStyle = [styles.card, isCompact && styles.compact, style];
  const content = (
    <>
      {title ? (
        <View style={styles.titleRow}>
          {icon && <IconDisc icon={icon} tone={iconTone} />}
          <Text role="heading" variant="heading" style={styles.title}>
            {title}
          </Text>
        </View>
      ) : null}
      {children}
    </>
  );

  if (!onPress) return <View style={cardStyle}>{content}</View>;
  return (
    <Touchable label={label} onPress={onPress} style={cardStyle}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.gutter,
    borderRadius: radii.card,
    borderWidth: borderWidths.outline,
    borderColor: colors.cardOutline,
    backgroundColor: colors.surface,
  },
  compact: { gap: spacing.sm, padding: spacing.md, borderRadius: radii.panel },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
