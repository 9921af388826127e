import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SettingsRowProps {
  label: string;
  description?: string;
  value?: string;
  icon?: IconName;
  /** Replaces the chevron. Pass null for none. */
  accessory?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

export function SettingsRow({
  label,
  description,
  value,
  icon,
  isDestructive = false,
  onPress,
  accessory = onPress && <Icon name="chevron-forward" size={18} color="controlOutline" />,
}: SettingsRowProps): ReactElement {
  const content = (
    <>
      {icon && <Icon name={icon} size={22} color={isDestructive ? 'danger' : 'brand'} />}
      <View style={styles.texts}>
        <View style={styles.labelRow}>
          <Text variant="label" color={isDestructive ? 'danger' : 'text'} style={styles.text}>
            {label}
          </Text>
          {value ? (
            <Text variant="bodySmall" color="textSecondary" style={styles.text}>
              {value}
            </Text>
          ) : null}
        </View>
        {description ? (
          <Text variant="bodySmall" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </View>
      {accessory}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={value ? `${label}, ${value}` : label}
      accessibilityHint={description}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  text: { maxWidth: '100%' },
});
