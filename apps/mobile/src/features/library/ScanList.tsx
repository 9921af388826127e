import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { useCatalog } from '@/catalog';
import { SearchField, useToast, usePullToRefresh } from '@/components';
import { useErrorMessages } from '@/i18n';
import { searchSummaries, useQueuedScans, useScanRestore, useScanSummaries } from '@/scans';
import { useIsSignedIn } from '@/session';
import { screenContentStyle, spacing } from '@/theme';

import { QueuedScanRows } from './QueuedScanRows';
import { ScanListPlaceholder } from './ScanListPlaceholder';
import { ScanRow } from './ScanRow';

export function ScanList({ onOpenGuide }: { onOpenGuide: () => void }): ReactElement {
  const { t } = useTranslation('library');
  const { getErrorMessage } = useErrorMessages();
  const showToast = useToast();
  const isSignedIn = useIsSignedIn();
  const summaries = useScanSummaries();
  const queuedScans = useQueuedScans();
  const restore = useScanRestore();
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText.trim());
  const matches = useMemo(() => searchSummaries(summaries ?? [], query), [summaries, query]);
  const poisonousNames = (useCatalog().catalog?.plants ?? [])
    .filter(({ toxicity }) => toxicity === 'poisonous')
    .map(({ scientificName }) => scientificName);
  const isQueueShown = queuedScans.length > 0 && !query;

  const { refreshControl } = usePullToRefresh(async () => {
    const { error } = await restore.refetch({ cancelRefetch: false });
    if (error) showToast(getErrorMessage(error));
  });

  return (
    <>
      {(Boolean(summaries?.length) || searchText !== '') && (
        <View style={styles.search}>
          <SearchField label={t('search')} value={searchText} onChangeText={setSearchText} />
        </View>
      )}
      <FlatList
        data={matches}
        renderItem={({ item }) => (
          <ScanRow
            summary={item}
            isListedAsPoisonous={poisonousNames.some((name) => name === item.scientificName)}
          />
        )}
        initialNumToRender={7}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        refreshControl={isSignedIn ? refreshControl : undefined}
        ListHeaderComponent={isQueueShown ? <QueuedScanRows items={queuedScans} /> : undefined}
        ListEmptyComponent={
          isQueueShown ? undefined : (
            <ScanListPlaceholder
              isLoading={summaries === null || restore.isLoading}
              isSearching={query !== ''}
              onOpenGuide={onOpenGuide}
            />
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  list: { ...screenContentStyle, gap: spacing.md },
});
