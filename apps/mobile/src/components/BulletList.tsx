import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { type ColorName, fonts, spacing, typography } from '@/theme';

import { CitedText, styleCitations } from './CitedText';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BulletListProps {
  items: readonly string[];
  icon?: IconName;
  color?: ColorName;
  /** Sets the first sentence of each item in bold. */
  hasBoldLead?: boolean;
}

export function BulletList({
  items,
  icon,
  color = 'brand',
  hasBoldLead = false,
}: BulletListProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.list}>
      {items.map((item, index) => (
        <View key={index} style={styles.row}>
          <View style={[styles.marker, { height: typography.body.lineHeight * fontScale }]}>
            <Icon name={icon ?? 'ellipse'} size={icon ? 20 : 7} color={color} />
          </View>
          {hasBoldLead ? (
            <LeadText text={item} />
          ) : (
            <CitedText style={styles.text}>{item}</CitedText>
          )}
        </View>
      ))}
    </View>
  );
}

function LeadText({ text }: { text: string }): ReactElement {
  const leadLength = text.indexOf('.') + 1;
  return (
    <Text style={styles.text}>
      <Text style={styles.lead}>{text.slice(0, leadLength)}</Text>
      {styleCitations(text.slice(leadLength))}
    </Text>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  marker: { justifyContent: 'center' },
  text: { flex: 1 },
  lead: { fontFamily: fonts.extraBold },
});
