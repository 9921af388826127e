import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon, Touchable } from '@/components';
import { colors, radii, spacing } from '@/theme';

const SHUTTER_SIZE = 80;
const RING_WIDTH = 3;

interface ShutterButtonProps {
  isBusy: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function ShutterButton({ isBusy, isDisabled, onPress }: ShutterButtonProps): ReactElement {
  const { t } = useTranslation('scanner');
  return (
    <Touchable
      label={t('shutter')}
      haptic="impact"
      aria-busy={isBusy}
      isDisabled={isDisabled}
      onPress={onPress}
      style={styles.ring}
    >
      <View style={styles.disc}>
        {isBusy ? (
          <ActivityIndicator color={colors.onBrand} />
        ) : (
          <Icon name="camera" size={30} color="onBrand" />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderRadius: radii.round,
    borderWidth: RING_WIDTH,
    borderColor: colors.brand,
  },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.brand,
  },
});
