import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

interface ChipRowProps {
  children: ReactNode;
  /** Scrolls on one line through the screen's gutters instead of wrapping. */
  isScrollable?: boolean;
}

export function ChipRow({ children, isScrollable = false }: ChipRowProps): ReactElement {
  if (!isScrollable) return <View style={styles.wrapping}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  scrollContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
