import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, spacing } from '@/theme';

import { CitedText } from './CitedText';
import { Icon, type IconName } from './Icon';

interface BulletListProps {
  items: readonly string[];
  icon?: IconName;
  color?: ColorName;
}

export function BulletList({ items, icon, color = 'brand' }: BulletListProps): ReactElement {
  return (
    <View style={styles.list}>
      {items.map((item, index) => (
        <View key={index} style={styles.row}>
          <View style={styles.marker}>
            <Icon name={icon ?? 'ellipse'} size={icon ? 20 : 7} color={color} />
          </View>
          <CitedText style={styles.text}>{item}</CitedText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  marker: { height: 24, justifyContent: 'center' },
  text: { flex: 1 },
});
