import { type ReactElement, useDeferredValue, useMemo } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { buildSearchIndex, searchPlants, useCatalog } from '@/catalog';
import { Icon, Notice, SettingsGroup, Touchable, ToxicityBadge } from '@/components';
import { capitalizeText, normalizeText } from '@/i18n';
import { PlantName } from '@/plants';
import { spacing } from '@/theme';

import { type Draft, TEXT_LIMITS } from './draft';
import { DraftTextField } from './DraftTextField';

const MAX_SUGGESTION_COUNT = 3;

/** Accepts any name, and suggests the catalog's scientific names for what is typed. */
export function PlantNameField(): ReactElement {
  const { t } = useTranslation(['community', 'plant']);
  const { setValue } = useFormContext<Draft>();
  const { catalog } = useCatalog();
  const plantName = useWatch<Draft, 'plantName'>({ name: 'plantName' });
  const query = normalizeText(useDeferredValue(plantName));
  const index = useMemo(() => buildSearchIndex(catalog?.plants ?? []), [catalog]);

  const { minLength, maxLength } = TEXT_LIMITS.plantName;
  const isSearchable = query.length >= minLength && query.length <= maxLength;
  const matches = isSearchable ? searchPlants(index, query) : [];
  const namedPlant = matches.find(
    ({ plant }) => normalizeText(plant.scientificName) === query,
  )?.plant;

  return (
    <View style={styles.field}>
      <DraftTextField name="plantName" autoCorrect={false} />
      {!namedPlant && matches.length > 0 && (
        <SettingsGroup>
          {matches.slice(0, MAX_SUGGESTION_COUNT).map(({ plant, matchedName }) => (
            <Touchable
              key={plant.plantId}
              style={styles.suggestion}
              onPress={() => setValue('plantName', plant.scientificName, { shouldValidate: true })}
            >
              <View style={styles.name}>
                <PlantName
                  commonName={matchedName ? capitalizeText(matchedName) : null}
                  scientificName={plant.scientificName}
                />
                {plant.toxicity === 'poisonous' && <ToxicityBadge toxicity="poisonous" />}
              </View>
              <Icon name="add-circle-outline" size={24} />
            </Touchable>
          ))}
        </SettingsGroup>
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
  suggestion: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  name: { flex: 1, gap: spacing.xs },
});
