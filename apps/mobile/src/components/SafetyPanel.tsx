import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/theme';

import { Card } from './Card';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

interface SafetyPanelProps {
  title: string;
  icon?: IconName;
  isCompact?: boolean;
  children: ReactNode;
}

export function SafetyPanel({
  title,
  icon = 'warning',
  isCompact = false,
  children,
}: SafetyPanelProps): ReactElement {
  return (
    <Card isCompact={isCompact} style={styles.panel}>
      <View style={styles.titleRow}>
        <IconDisc icon={icon} tone="urgent" size={isCompact ? 28 : 36} />
        <Text
          role="heading"
          variant={isCompact ? 'label' : 'heading'}
          color="danger"
          style={styles.title}
        >
          {title}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { borderColor: colors.dangerOutline, backgroundColor: colors.dangerTint },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1, minWidth: 0 },
});
