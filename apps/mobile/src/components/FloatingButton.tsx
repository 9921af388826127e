import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, shadows, sizes, spacing } from '@/theme';

import { IconButton, type IconButtonProps } from './IconButton';

type FloatingButtonProps = Pick<IconButtonProps, 'icon' | 'label' | 'onPress'>;

/** The list beneath it must reserve `sizes.floatingButtonClearance` at its end. */
export function FloatingButton(props: FloatingButtonProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconButton tone="solid" size={sizes.floatingButton} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.gutter,
    borderRadius: radii.round,
    boxShadow: shadows.floating,
  },
});
