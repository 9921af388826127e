import { useState } from 'react';

import type { ScreenProps } from '@/components';

import type { Plant } from './types';

interface PlantTitle {
  titleProps: Pick<ScreenProps, 'title' | 'isTitleDynamic'>;
  setIsIntroductionHidden: (isHidden: boolean) => void;
}

/** Replaces `screenTitle` with the plant's name once the page has scrolled past that name. */
export function usePlantTitle(screenTitle: string, plant: Plant | null | undefined): PlantTitle {
  const [isIntroductionHidden, setIsIntroductionHidden] = useState(false);
  const titleProps =
    plant && isIntroductionHidden
      ? { title: plant.commonName, isTitleDynamic: true }
      : { title: screenTitle };
  return { titleProps, setIsIntroductionHidden };
}
