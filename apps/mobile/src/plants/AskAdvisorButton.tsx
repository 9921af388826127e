import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components';

import type { Plant } from './types';

export function AskAdvisorButton({ plant }: { plant: Plant }): ReactElement {
  const { t } = useTranslation('plant');
  const navigation = useNavigation();
  const plantName = plant.scientificName;
  return (
    <Button
      icon="chatbubble-ellipses-outline"
      label={t('askAdvisor')}
      onPress={() =>
        navigation.navigate('Thread', { plantName, draft: t('advisorDraft', { plantName }) })
      }
    />
  );
}
