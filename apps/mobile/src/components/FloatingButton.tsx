import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, shadows, spacing } from '@/theme';

import { Button, type ButtonProps } from './Button';

type FloatingButtonProps = Pick<ButtonProps, 'icon' | 'label' | 'onPress'>;

/** The list beneath it must reserve `sizes.floatingButtonClearance` at its end. */
export function FloatingButton(props: FloatingButtonProps): ReactElement {
  return <Button style={styles.button} {...props} />;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.lg,
    maxWidth: '88%',
    borderRadius: radii.round,
    boxShadow: shadows.floating,
  },
});
