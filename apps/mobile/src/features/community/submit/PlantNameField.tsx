import { type ReactElement, useDeferredValue, useMemo } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCatalog } from '@/catalog';
import { Card, Icon, Notice, Touchable, ToxicityBadge } from '@/components';
import { normalizeText } from '@/i18n';
import { PlantName } from '@/plants';
import { spacing } from '@/theme';

import type { Draft } from './draft';
import { DraftTextField } from './DraftTextField';
import { createPlantSuggester } from './plantSuggestions';

/** Accepts any name, and suggests the catalog's scientific names for what is typed. */
export function PlantNameField(): ReactElement {
  const { t } = useTranslation(['community', 'plant']);
  const { setValue } = useFormContext<Draft>();
  const { catalog } = useCatalog();
  const plantName = useWatch<Draft, 'plantName'>({ name: 'plantName' });
  const query = normalizeText(useDeferredValue(plantName));
  const suggestPlants = useMemo(() => createPlantSuggester(catalog?.plants ?? []), [catalog]);
  const plants = suggestPlants(query);
  const namedPlant = plants.find((plant) => normalizeText(plant.scientificName) === query);

  return (
    <View style={styles.field}>
      <DraftTextField name="plantName" autoCorrect={false} />
      {!namedPlant && plants.length > 0 && (
        <Card isCompact>
          {plants.map((plant) => (
            <Touchable
              key={plant.plantId}
              style={styles.suggestion}
              onPress={() => setValue('plantName', plant.scientificName, { shouldValidate: true })}
            >
              <View style={styles.name}>
                <PlantName commonName={plant.commonName} scientificName={plant.scientificName} />
                {plant.toxicity === 'poisonous' && <ToxicityBadge toxicity="poisonous" />}
              </View>
              <Icon name="add-circle-outline" size={24} />
            </Touchable>
          ))}
        </Card>
      )}
      {namedPlant?.toxicity === 'poisonous' && (
        <Notice
          severity="urgent"
          icon="skull"
          title={t('plant:danger.title')}
          message={t('submit.poisonous')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  suggestion: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1, gap: spacing.xs },
});
