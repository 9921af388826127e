import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet } from 'react-native';

import { isConnectionError } from '@/api';
import { ErrorState, Notice, SkeletonList, usePullToRefresh } from '@/components';
import { useErrorMessages } from '@/i18n';
import { useIsOnline } from '@/services';
import { colors, screenContentStyle, sizes, spacing } from '@/theme';

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactElement;
  /** Shown above the items, and not without them. */
  header?: ReactNode;
  hasFloatingButton?: boolean;
}

/** A server list with infinite scroll and pull to refresh. A failed refresh keeps its items. */
export function PagedList<Item>(props: PagedListProps<Item>): ReactElement {
  const { query, getKey, renderItem, emptyState, header, hasFloatingButton } = props;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { refreshControl, isRefreshing, startRefresh } = usePullToRefresh(query.refetch);
  const items = query.data ?? [];
  const isOutdated = query.isRefetchError || !isOnline;

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage();
  }

  function renderPlaceholder(): ReactElement {
    if (query.isError) {
      return <ErrorState error={query.error} onRetry={startRefresh} isRetrying={isRefreshing} />;
    }
    return query.isPending || query.isPlaceholderData ? <SkeletonList hasThumbnail /> : emptyState;
  }

  function renderHeader(): ReactElement | undefined {
    if (items.length === 0) return undefined;
    if (!isOutdated) return header ? <>{header}</> : undefined;
    return <FailureNotice error={query.error} onRetry={startRefresh} isRetrying={isRefreshing} />;
  }

  function renderFooter(): ReactElement | undefined {
    if (query.isFetchingNextPage) {
      return <ActivityIndicator aria-label={t('loading')} color={colors.brand} />;
    }
    if (!query.isFetchNextPageError) return undefined;
    return <FailureNotice error={query.error} onRetry={() => void query.fetchNextPage()} />;
  }

  return (
    <FlatList
      testID="pagedList"
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => renderItem(item)}
      initialNumToRender={6}
      windowSize={7}
      onEndReached={loadNextPage}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.list, hasFloatingButton && styles.clearance]}
      refreshControl={refreshControl}
      ListHeaderComponent={renderHeader()}
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={renderFooter()}
    />
  );
}

interface FailureNoticeProps {
  /** Null when no request has failed, but the phone reports that it is offline. */
  error: Error | null;
  onRetry: () => void;
  isRetrying?: boolean;
}

function FailureNotice({ error, onRetry, isRetrying }: FailureNoticeProps): ReactElement {
  const { t } = useTranslation(['community', 'common']);
  const { getErrorMessage } = useErrorMessages();
  const isOffline = error === null || isConnectionError(error);
  return (
    <Notice
      severity={isOffline ? 'offline' : 'error'}
      message={isOffline ? t('list.offline') : getErrorMessage(error)}
      action={{ label: t('common:actions.retry'), onPress: onRetry, isBusy: isRetrying }}
    />
  );
}

const styles = StyleSheet.create({
  list: { ...screenContentStyle, gap: spacing.md },
  clearance: { paddingBottom: sizes.floatingButtonClearance },
});
