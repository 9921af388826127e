import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { borderWidths, colors, screenContentStyle, spacing } from '@/theme';

import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

export type ScreenScrollRef = KeyboardAwareScrollViewRef;

export interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  /** A tab's root has no back button, and the tab bar covers the bottom inset. */
  isTab?: boolean;
  hasHeader?: boolean;
  /** False when the child is a list or manages its own scrolling and padding. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScreenScrollRef>;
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
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = isTab ? 0 : insets.bottom;

  const footerBar = footer ? (
    <View
      style={styles.footer}
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
    >
      {footer}
    </View>
  ) : null;

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: bottomInset }]}>
      {hasHeader && <ScreenHeader leading={isTab ? 'none' : 'back'} {...headerProps} />}
      {isScrollable ? (
        <>
          <KeyboardAwareScrollView
            ref={scrollRef}
            bottomOffset={footerHeight + spacing.xxl}
            contentContainerStyle={screenContentStyle}
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </KeyboardAwareScrollView>
          <KeyboardStickyView offset={{ opened: bottomInset }}>{footerBar}</KeyboardStickyView>
        </>
      ) : (
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View style={styles.fill}>{children}</View>
          {footerBar}
        </KeyboardAvoidingView>
      )}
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
    backgroundColor: colors.page,
  },
});
