import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components';

interface PlantNameProps {
  commonName: string | null;
  scientificName: string;
}

/** The common name over the scientific name, or the scientific name alone. */
export function PlantName({ commonName, scientificName }: PlantNameProps): ReactElement {
  const hasCommonName = Boolean(commonName) && commonName !== scientificName;
  return (
    <View>
      {hasCommonName && <Text variant="label">{commonName}</Text>}
      <Text
        variant={hasCommonName ? 'bodySmall' : 'label'}
        color={hasCommonName ? 'textMedium' : 'text'}
        isItalic
      >
        {scientificName}
      </Text>
    </View>
  );
}
