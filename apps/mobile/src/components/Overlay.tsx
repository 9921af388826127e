import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/theme';

import { useReducedMotion } from './useReducedMotion';

interface OverlayProps {
  isVisible: boolean;
  onClose: () => void;
  placement: 'center' | 'flex-end';
  children: ReactNode;
}

/** The modal and scrim beneath dialogs and sheets. Each has its own labelled close button. */
export function Overlay({ isVisible, onClose, placement, children }: OverlayProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.scrim} />
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.container,
          { justifyContent: placement, paddingTop: insets.top + spacing.xl },
        ]}
      >
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  container: { flex: 1, pointerEvents: 'box-none' },
});
