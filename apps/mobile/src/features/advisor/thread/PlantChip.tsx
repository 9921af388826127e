import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components';
import { colors, radii, spacing } from '@/theme';

interface PlantChipProps {
  plantName: string;
  isDisabled: boolean;
  onRemove: () => void;
}

export function PlantChip({ plantName, isDisabled, onRemove }: PlantChipProps): ReactElement {
  const { t } = useTranslation('advisor');
  return (
    <Touchable
      label={t('removePlant', { plantName })}
      isDisabled={isDisabled}
      onPress={onRemove}
      style={styles.target}
    >
      <View style={styles.pill}>
        <Icon name="leaf" size={16} />
        <Text variant="bodySmall" color="brand" isItalic style={styles.name}>
          {plantName}
        </Text>
        <Icon name="close" size={18} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignSelf: 'flex-start', justifyContent: 'center', marginVertical: -spacing.xs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.brandTint,
  },
  name: { flexShrink: 1 },
});
