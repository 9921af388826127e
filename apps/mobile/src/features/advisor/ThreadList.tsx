import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl, StyleSheet } from 'react-native';

import { Button, useToast } from '@/components';
import { useErrorMessages } from '@/i18n';
import { colors, screenContentStyle, sizes, spacing } from '@/theme';

import type { ListState } from './data/threadHooks';
import type { Thread } from './data/types';
import { ThreadCard } from './ThreadCard';
import { ThreadMenu } from './ThreadMenu';

export function ThreadList({ page, refresh, nextPage }: ListState<Thread>): ReactElement {
  const { t } = useTranslation('advisor');
  const { getErrorMessage } = useErrorMessages();
  const showToast = useToast();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [menuThread, setMenuThread] = useState<Thread | null>(null);
  const showError = (error: Error | null) => error && showToast(getErrorMessage(error));

  async function refreshThreads(): Promise<void> {
    setIsRefreshing(true);
    showError((await refresh.refetch({ cancelRefetch: false })).error);
    setIsRefreshing(false);
  }

  return (
    <>
      <FlatList
        data={page?.results}
        renderItem={({ item }) => <ThreadCard thread={item} onOpenMenu={setMenuThread} />}
        contentContainerStyle={styles.list}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshThreads}
            colors={[colors.brand]}
            tintColor={colors.brand}
          />
        }
        ListFooterComponent={
          page?.nextCursor ? (
            <Button
              isCompact
              variant="tinted"
              label={t('olderThreads')}
              isBusy={nextPage.isPending}
              onPress={() => nextPage.mutate(undefined, { onError: showError })}
            />
          ) : undefined
        }
      />
      {menuThread && <ThreadMenu thread={menuThread} onClose={() => setMenuThread(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  list: { ...screenContentStyle, gap: spacing.md, paddingBottom: sizes.floatingButtonClearance },
});
