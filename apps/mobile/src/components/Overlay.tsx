import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Animated, Easing, Modal, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/theme';

import { useReducedMotion } from './useReducedMotion';

const ENTRY_DURATION_MS = 220;
const ENTRY_DISTANCE = 48;

interface OverlayProps {
  isVisible: boolean;
  onClose: () => void;
  placement: 'center' | 'flex-end';
  children: ReactNode;
}

/** The modal and scrim beneath dialogs and sheets. Each has its own labelled close button. */
export function Overlay({ isVisible, ...modalProps }: OverlayProps): ReactElement | null {
  const isMotionReduced = useReducedMotion();
  return isVisible ? <OpenOverlay isMotionReduced={isMotionReduced} {...modalProps} /> : null;
}

/**
 * Animates its own entry and closes at once: iOS cannot present a modal while another is being
 * dismissed, and a sheet's action often opens a dialog.
 */
function OpenOverlay({
  onClose,
  placement,
  isMotionReduced,
  children,
}: Omit<OverlayProps, 'isVisible'> & { isMotionReduced: boolean }): ReactElement {
  const insets = useSafeAreaInsets();
  const [progress] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0));
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [ENTRY_DISTANCE, 0] });

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: ENTRY_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [progress]);

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, { opacity: progress }]} />
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Animated.View
          style={[
            styles.container,
            { justifyContent: placement, paddingTop: insets.top + spacing.xl },
            { transform: [{ translateY }] },
          ]}
        >
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  container: { flex: 1 },
});
