import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Markdown, SafetyPanel } from '@/components';

import { Contraindications } from './Contraindications';
import { SourceLine } from './SourceLine';
import type { Plant } from './types';

export function SafetyCard({ plant }: { plant: Plant }): ReactElement {
  const { t } = useTranslation('plant');
  const navigation = useNavigation();
  return (
    <SafetyPanel title={t('sections.safety')}>
      <Markdown>{plant.safety}</Markdown>
      <Contraindications items={plant.contraindications} />
      <SourceLine plant={plant} section="safety" />
      {plant.toxicity !== 'poisonous' && (
        <Button
          isCompact
          variant="dangerOutlined"
          icon="checkbox-outline"
          label={t('checkMedicines')}
          onPress={() => navigation.navigate('MedicineCheck', { plantId: plant.plantId })}
        />
      )}
    </SafetyPanel>
  );
}
