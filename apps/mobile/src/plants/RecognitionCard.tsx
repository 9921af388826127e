import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, CitedText, PhotoStrip, Text } from '@/components';

import { RelatedPlant } from './RelatedPlant';
import type { Plant } from './types';

interface RecognitionCardProps {
  plant: Plant;
  isScanResult: boolean;
}

export function RecognitionCard({ plant, isScanResult }: RecognitionCardProps): ReactElement {
  const { t } = useTranslation('plant');
  return (
    <Card icon="eye-outline" title={t(isScanResult ? 'match.title' : 'sections.recognition')}>
      {isScanResult && (
        <Text variant="labelSmall" color="brand">
          {t('match.request')}
        </Text>
      )}
      <PhotoStrip photos={plant.referencePhotos} />
      <CitedText>{plant.features}</CitedText>
      {plant.species.length > 0 && (
        <Text role="heading" variant="label">
          {t('species')}
        </Text>
      )}
      {plant.species.map((species) => (
        <RelatedPlant key={species.plantId} {...species} />
      ))}
      {plant.similarSpecies.length > 0 && (
        <Text role="heading" variant="label">
          {t('similarSpecies')}
        </Text>
      )}
      {plant.similarSpecies.map((species) => (
        <RelatedPlant key={species.scientificName} {...species} />
      ))}
    </Card>
  );
}
