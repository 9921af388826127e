import { type RefObject, useRef, useState } from 'react';
import type { LayoutChangeEvent, ScrollViewInstance, ScrollViewProps } from 'react-native';

import { useReducedMotion } from '@/components';

/** A section becomes active once its top is this close to the chips. */
const ACTIVATION_DISTANCE = 80;

interface SectionScroll {
  activeIndex: number;
  scrollRef: RefObject<ScrollViewInstance | null>;
  handleScroll: NonNullable<ScrollViewProps['onScroll']>;
  /** Block 0 is the introduction; block `index + 1` is the section at `index`. */
  recordBlockHeight: (blockIndex: number, event: LayoutChangeEvent) => void;
  scrollToSection: (index: number) => void;
}

/** Links a sticky row of chips to the sections beneath it. */
export function useSectionScroll(
  sectionCount: number,
  onChangeIntroductionHidden: (isHidden: boolean) => void,
): SectionScroll {
  const scrollRef = useRef<ScrollViewInstance>(null);
  const blockHeights = useRef<number[]>([]);
  const [activeIndex, setActiveIndex] = useState(0);
  const isMotionReduced = useReducedMotion();

  const getSectionOffset = (index: number): number =>
    blockHeights.current.slice(0, index + 1).reduce((total, height) => total + height, 0);

  return {
    activeIndex,
    scrollRef,
    handleScroll: ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
      const isAtEnd = contentOffset.y + layoutMeasurement.height >= contentSize.height - 1;
      let index = sectionCount - 1;
      while (
        !isAtEnd &&
        index > 0 &&
        getSectionOffset(index) > contentOffset.y + ACTIVATION_DISTANCE
      ) {
        index -= 1;
      }
      setActiveIndex(index);
      onChangeIntroductionHidden(contentOffset.y + ACTIVATION_DISTANCE > getSectionOffset(0));
    },
    recordBlockHeight: (blockIndex, event) => {
      blockHeights.current[blockIndex] = event.nativeEvent.layout.height;
    },
    scrollToSection: (index) =>
      scrollRef.current?.scrollTo({ y: getSectionOffset(index), animated: !isMotionReduced }),
  };
}
