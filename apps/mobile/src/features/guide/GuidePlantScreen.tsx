import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, EmergencyButton, Screen } from '@/components';
import type { RootScreenProps } from '@/navigation/types';
import { AskAdvisorButton, LeadPhoto, PlantPage, usePlantTitle } from '@/plants';
import { useIsSignedIn } from '@/session';

import { useGuidePlant } from './useGuidePlant';

export function GuidePlantScreen({ route }: RootScreenProps<'GuidePlant'>): ReactElement {
  const { t } = useTranslation('guide');
  const isSignedIn = useIsSignedIn();
  const { catalog, plant, fallback } = useGuidePlant(route.params.plantId);
  const { titleProps, setIsIntroductionHidden } = usePlantTitle(t('title'), plant);

  return (
    <Screen
      {...titleProps}
      headerRight={<EmergencyButton />}
      isScrollable={!plant}
      footer={plant && isSignedIn ? <AskAdvisorButton plant={plant} /> : null}
    >
      {plant ? (
        <PlantPage
          plant={plant}
          onChangeIntroductionHidden={setIsIntroductionHidden}
          language={catalog.language}
          photo={
            <LeadPhoto photo={plant.referencePhotos[0]} isWide={plant.toxicity === 'poisonous'} />
          }
          badges={
            plant.isIdentifiable ? (
              <Badge icon="camera-outline" label={t('scanner.known')} />
            ) : (
              <Badge tone="neutral" label={t('scanner.unknown')} />
            )
          }
        />
      ) : (
        fallback
      )}
    </Screen>
  );
}
