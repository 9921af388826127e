import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { borderWidths, colors, radii, sizes, spacing } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface OptionTileProps {
  label: string;
  description?: string;
  icon?: IconName;
  isSelected: boolean;
  onPress: () => void;
}

export function OptionTile({
  label,
  description,
  icon,
  isSelected,
  onPress,
}: OptionTileProps): ReactElement {
  return (
    <Touchable
      role="radio"
      label={label}
      accessibilityHint={description}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={22} />}
      <View style={styles.texts}>
        <Text variant="label" color={isSelected ? 'brand' : 'text'}>
          {label}
        </Text>
        {description ? (
          <Text variant="bodySmall" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </View>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'brand' : 'controlOutline'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    borderWidth: borderWidths.outline,
    borderColor: colors.chipOutline,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brandTrack },
  texts: { flex: 1 },
});
