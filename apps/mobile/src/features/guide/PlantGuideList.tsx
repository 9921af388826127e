import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';

import { type Catalog, useCatalog } from '@/catalog';
import {
  Chip,
  ChipRow,
  EmptyState,
  ErrorState,
  Notice,
  SearchField,
  SkeletonList,
  Text,
} from '@/components';
import { screenContentStyle, spacing } from '@/theme';

import { CatalogNotice } from './CatalogNotice';
import { type GuideFilter, GuideFilters } from './GuideFilters';
import { GuideRow } from './GuideRow';
import { PoisonousPlantStrip } from './PoisonousPlantStrip';
import { SearchNotices } from './SearchNotices';
import { useGuideSearch } from './useGuideSearch';

export function PlantGuideList(): ReactElement {
  const { t } = useTranslation('guide');
  const { catalog, error, isDownloading, retryDownload } = useCatalog();

  if (catalog) return <SearchableGuide catalog={catalog} />;
  return (
    <ScrollView contentContainerStyle={screenContentStyle}>
      {(error || isDownloading) && (
        <Notice severity="info" icon="download-outline" message={t('downloadOnce')} />
      )}
      {error ? <ErrorState error={error} onRetry={retryDownload} /> : <SkeletonList hasThumbnail />}
    </ScrollView>
  );
}

function SearchableGuide({ catalog }: { catalog: Catalog }): ReactElement {
  const { t } = useTranslation('guide');
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<GuideFilter>({ kind: 'all' });
  const { matches, visibleMatches, complaints, suggestedComplaints } = useGuideSearch(
    catalog,
    query,
    filter,
  );

  const selectComplaint = (complaintId: string): void => {
    setQuery('');
    setFilter({ kind: 'complaint', complaintId });
  };

  return (
    <FlatList
      data={visibleMatches}
      keyExtractor={({ plant }) => plant.plantId}
      renderItem={({ item }) => <GuideRow plant={item.plant} matchedName={item.matchedName} />}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      windowSize={5}
      contentContainerStyle={[screenContentStyle, styles.list]}
      ListHeaderComponent={
        <View style={styles.header}>
          <SearchField label={t('search.label')} value={query} onChangeText={setQuery} />
          <GuideFilters complaints={complaints} filter={filter} onChange={setFilter} />
          <CatalogNotice />
          {suggestedComplaints.length > 0 && (
            <ChipRow>
              {suggestedComplaints.map(({ id, label }) => (
                <Chip
                  key={id}
                  icon="arrow-forward"
                  label={t('search.complaint', { label })}
                  onPress={() => selectComplaint(id)}
                />
              ))}
            </ChipRow>
          )}
          <SearchNotices matches={matches} />
          {filter.kind === 'complaint' && (
            <Notice severity="warning" message={t('filters.complaintNotice')} />
          )}
          {filter.kind === 'all' && !query && <PoisonousPlantStrip plants={catalog.plants} />}
          {visibleMatches.length > 0 && (
            <Text variant="bodySmall" color="textSecondary" aria-live="polite">
              {t('plantCount', { count: visibleMatches.length })}
            </Text>
          )}
        </View>
      }
      ListEmptyComponent={
        suggestedComplaints.length > 0 ? undefined : (
          <NoMatch
            onClearFilter={matches.length > 0 ? () => setFilter({ kind: 'all' }) : undefined}
          />
        )
      }
    />
  );
}

/** `onClearFilter` is set when the query has matches that the filter hides. */
function NoMatch({ onClearFilter }: { onClearFilter?: () => void }): ReactElement {
  const { t } = useTranslation('guide');
  return (
    <EmptyState
      illustration="search"
      title={t('noMatch.title')}
      message={t(onClearFilter ? 'noMatch.filtered' : 'noMatch.message')}
      action={
        onClearFilter && {
          label: t('noMatch.clearFilter'),
          variant: 'outlined',
          onPress: onClearFilter,
        }
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  header: { gap: spacing.sm },
});
