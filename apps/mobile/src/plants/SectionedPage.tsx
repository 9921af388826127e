import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { type SectionChip, SectionChips } from './SectionChips';
import { useSectionScroll } from './useSectionScroll';

export interface PageSection extends SectionChip {
  content: ReactElement;
}

interface SectionedPageProps {
  renderIntroduction: (scrollToSection: (index: number) => void) => ReactNode;
  onChangeIntroductionHidden: (isHidden: boolean) => void;
  sections: readonly PageSection[];
  closing: ReactNode;
}

const CHIPS_CHILD_INDEX = 1;
const SCROLL_THROTTLE_MS = 50;

export function SectionedPage({
  renderIntroduction,
  onChangeIntroductionHidden,
  sections,
  closing,
}: SectionedPageProps): ReactElement {
  const { activeIndex, scrollRef, handleScroll, recordBlockHeight, scrollToSection } =
    useSectionScroll(sections.length, onChangeIntroductionHidden);
  return (
    <ScrollView
      ref={scrollRef}
      stickyHeaderIndices={[CHIPS_CHILD_INDEX]}
      scrollEventThrottle={SCROLL_THROTTLE_MS}
      onScroll={handleScroll}
    >
      <View
        style={[styles.block, styles.introduction]}
        onLayout={(event) => recordBlockHeight(0, event)}
      >
        {renderIntroduction(scrollToSection)}
      </View>
      <SectionChips chips={sections} activeIndex={activeIndex} onSelect={scrollToSection} />
      {sections.map(({ label, content }, index) => (
        <View
          key={label}
          style={styles.block}
          onLayout={(event) => recordBlockHeight(index + 1, event)}
        >
          {content}
        </View>
      ))}
      <View style={[styles.block, styles.closing]}>{closing}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  block: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingTop: spacing.lg },
  introduction: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  closing: { paddingBottom: spacing.section },
});
