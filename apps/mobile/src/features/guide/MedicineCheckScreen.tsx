import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  CheckboxRow,
  DisclaimerFooter,
  Notice,
  Screen,
  SearchField,
  SettingsGroup,
  SourceList,
  Text,
} from '@/components';
import { capitalizeText } from '@/i18n';
import type { RootScreenProps } from '@/navigation/types';
import { DangerBanner, type Plant } from '@/plants';
import { spacing } from '@/theme';

import { filterTerms, type Term } from './filterTerms';
import { InteractionVerdict } from './InteractionVerdict';
import { useGuidePlant } from './useGuidePlant';

const MAX_EXAMPLE_COUNT = 3;

export function MedicineCheckScreen({ route }: RootScreenProps<'MedicineCheck'>): ReactElement {
  const { t } = useTranslation('guide');
  const { catalog, plant, fallback } = useGuidePlant(route.params.plantId);
  return (
    <Screen title={t('medicines.title')}>
      {plant ? <MedicineCheck plant={plant} drugClasses={catalog.drugClasses} /> : fallback}
    </Screen>
  );
}

/** The selection is health data: it stays in component state and is never stored or sent. */
function MedicineCheck({
  plant,
  drugClasses,
}: {
  plant: Plant;
  drugClasses: Term[];
}): ReactElement {
  const { t } = useTranslation(['guide', 'common']);
  const [query, setQuery] = useState('');
  const [selectedIds, setSelectedIds] = useState<string[]>([]);

  const visibleClasses = filterTerms(drugClasses, query);
  const citedNumbers = plant.interactions.flatMap(({ sourceNumbers }) => sourceNumbers);
  const sources = plant.sources.filter(({ number }) => citedNumbers.includes(number));

  return (
    <>
      {plant.toxicity === 'poisonous' && <DangerBanner />}
      <View style={styles.introduction}>
        <Text role="heading" variant="title">
          {plant.commonName}
        </Text>
        <Text color="textMedium">{t('medicines.instruction')}</Text>
        <Text variant="caption" color="textSecondary">
          {t('medicines.privacy')}
        </Text>
      </View>
      <SearchField label={t('medicines.search')} value={query} onChangeText={setQuery} />
      {visibleClasses.length === 0 ? (
        <Notice
          severity="unknown"
          title={t('medicines.notListed')}
          message={t('medicines.noData.message')}
        />
      ) : (
        <SettingsGroup>
          {visibleClasses.map(({ id, label, synonyms }) => (
            <View key={id}>
              <CheckboxRow
                label={capitalizeText(label)}
                description={synonyms.slice(0, MAX_EXAMPLE_COUNT).join(', ')}
                isChecked={selectedIds.includes(id)}
                onChange={(isChecked) =>
                  setSelectedIds(
                    isChecked ? [...selectedIds, id] : selectedIds.filter((item) => item !== id),
                  )
                }
              />
              {selectedIds.includes(id) && <InteractionVerdict plant={plant} drugClass={id} />}
            </View>
          ))}
        </SettingsGroup>
      )}
      {sources.length > 0 && (
        <Card icon="library-outline" title={t('common:sources.title')}>
          <SourceList sources={sources} />
        </Card>
      )}
      <DisclaimerFooter />
    </>
  );
}

const styles = StyleSheet.create({ introduction: { gap: spacing.xs } });
