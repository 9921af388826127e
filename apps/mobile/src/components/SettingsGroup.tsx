import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { borderWidths, colors, spacing } from '@/theme';

import { Card } from './Card';
import { Text } from './Text';

interface SettingsGroupProps {
  title?: string;
  children: ReactNode;
}

/** A card whose children are separated by dividers. */
export function SettingsGroup({ title, children }: SettingsGroupProps): ReactElement {
  return (
    <View style={styles.group}>
      {title ? (
        <Text role="heading" variant="labelSmall" color="brand" style={styles.title}>
          {title}
        </Text>
      ) : null}
      <Card style={styles.card}>
        {Children.toArray(children).map((child, index) => (
          <View key={(child as ReactElement).key} style={index > 0 && styles.divided}>
            {child}
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  title: { paddingHorizontal: spacing.xs },
  card: { gap: 0, paddingVertical: spacing.xs, paddingHorizontal: spacing.lg },
  divided: { borderTopWidth: borderWidths.hairline, borderTopColor: colors.divider },
});
