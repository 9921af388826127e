import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';

import { SearchField, useToast } from '@/components';
import { useErrorMessages } from '@/i18n';
import {
  type ScanSummary,
  searchSummaries,
  useQueuedScans,
  useScanRestore,
  useScanSummaries,
} from '@/scans';
import { useIsSignedIn } from '@/session';
import { colors, screenContentStyle, spacing } from '@/theme';

import { QueuedScanRows } from './QueuedScanRows';
import { ScanListPlaceholder } from './ScanListPlaceholder';
import { ScanRow } from './ScanRow';

const renderRow = ({ item }: { item: ScanSummary }) => <ScanRow summary={item} />;

export function ScanList({ onOpenGuide }: { onOpenGuide: () => void }): ReactElement {
  const { t } = useTranslation('library');
  const { getErrorMessage } = useErrorMessages();
  const showToast = useToast();
  const isSignedIn = useIsSignedIn();
  const summaries = useScanSummaries();
  const queuedScans = useQueuedScans();
  const restore = useScanRestore();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText.trim());
  const matches = useMemo(() => searchSummaries(summaries ?? [], query), [summaries, query]);
  const isQueueShown = queuedScans.length > 0 && !query;

  async function refreshScans(): Promise<void> {
    setIsRefreshing(true);
    const { error } = await restore.refetch({ cancelRefetch: false });
    setIsRefreshing(false);
    if (error) showToast(getErrorMessage(error));
  }

  return (
    <>
      {(Boolean(summaries?.length) || searchText !== '') && (
        <View style={styles.search}>
          <SearchField label={t('search')} value={searchText} onChangeText={setSearchText} />
        </View>
      )}
      <FlatList
        data={matches}
        renderItem={renderRow}
        initialNumToRender={7}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        refreshControl={
          isSignedIn ? (
            <RefreshControl
              refreshing={isRefreshing}
              onRefresh={refreshScans}
              colors={[colors.brand]}
              tintColor={colors.brand}
            />
          ) : undefined
        }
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
