import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BulletList, Button, Markdown, SafetyPanel, Text } from '@/components';

import { SourceLine } from './SourceLine';
import type { Plant } from './types';

export function SafetyCard({ plant }: { plant: Plant }): ReactElement {
  const { t } = useTranslation('plant');
  const navigation = useNavigation();
  return (
    <SafetyPanel title={t('sections.safety')}>
      <Markdown>{plant.safety}</Markdown>
      {plant.contraindications.length > 0 && (
        <>
          <Text role="heading" variant="label" color="danger">
            {t('contraindications')}
          </Text>
          <BulletList items={plant.contraindications} hasBoldLead icon="hand-left" color="danger" />
        </>
      )}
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
