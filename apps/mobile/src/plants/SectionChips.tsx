import { type ReactElement, useEffect, useRef } from 'react';
import { ScrollView, type ScrollViewInstance, StyleSheet, View } from 'react-native';

import { Chip, useReducedMotion } from '@/components';
import { borderWidths, colors, spacing } from '@/theme';

/** Leaves the end of the previous chip in view. */
const SCROLL_MARGIN = 72;

export interface SectionChip {
  label: string;
  isDanger?: boolean;
}

interface SectionChipsProps {
  chips: readonly SectionChip[];
  activeIndex: number;
  onSelect: (index: number) => void;
}

export function SectionChips({ chips, activeIndex, onSelect }: SectionChipsProps): ReactElement {
  const scrollRef = useRef<ScrollViewInstance>(null);
  const chipOffsets = useRef<number[]>([]);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    const x = Math.max((chipOffsets.current[activeIndex] ?? 0) - SCROLL_MARGIN, 0);
    scrollRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [activeIndex, isMotionReduced]);

  return (
    <View style={styles.bar}>
      <ScrollView
        ref={scrollRef}
        role="tablist"
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {chips.map(({ label, isDanger }, index) => (
          <Chip
            key={label}
            role="tab"
            label={label}
            icon={isDanger ? 'warning' : undefined}
            color={isDanger ? 'danger' : 'brand'}
            isSelected={index === activeIndex}
            onPress={() => onSelect(index)}
            onLayout={(event) => {
              chipOffsets.current[index] = event.nativeEvent.layout.x;
            }}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingVertical: spacing.xs,
    borderBottomWidth: borderWidths.hairline,
    borderBottomColor: colors.chipOutline,
    backgroundColor: colors.page,
  },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
