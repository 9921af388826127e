import type { ReactElement } from 'react';

import { formatCitations, Text } from '@/components';

import type { Plant } from './types';

interface SourceLineProps {
  plant: Plant;
  section: keyof Plant['sectionSourceNumbers'];
}

/** Names the sources of one card, such as "[1] WHO 2007 · [3] PFAF". */
export function SourceLine({ plant, section }: SourceLineProps): ReactElement | null {
  const sources = plant.sources.filter(({ number }) =>
    plant.sectionSourceNumbers[section].includes(number),
  );
  if (sources.length === 0) return null;
  return (
    <Text variant="caption" color="textSecondary">
      {sources
        .map(({ number, shortName }) => `${formatCitations([number])}\u00A0${shortName}`)
        .join(' · ')}
    </Text>
  );
}
