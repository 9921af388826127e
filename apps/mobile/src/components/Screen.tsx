import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, type ScrollViewInstance, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { borderWidths, colors, screenContentStyle, spacing } from '@/theme';

import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

export interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  /** A tab's root has no back button, and the tab bar covers the bottom inset. */
  isTab?: boolean;
  hasHeader?: boolean;
  /** False when the child is a list or manages its own scrolling and padding. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollViewInstance>;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
}

export function Screen({
  children,
  isTab = false,
  hasHeader = true,
  isScrollable = true,
  scrollRef,
  footer,
  ...headerProps
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: isTab ? 0 : insets.bottom }]}
    >
      {hasHeader && <ScreenHeader leading={isTab ? 'none' : 'back'} {...headerProps} />}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            contentContainerStyle={screenContentStyle}
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderTopWidth: borderWidths.hairline,
    borderTopColor: colors.cardOutline,
  },
});
