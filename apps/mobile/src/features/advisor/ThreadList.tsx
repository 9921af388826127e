import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { Button, useToast, usePullToRefresh } from '@/components';
import { useErrorMessages } from '@/i18n';
import { screenContentStyle, sizes, spacing } from '@/theme';

import type { ListState } from './data/threadHooks';
import type { Thread } from './data/types';
import { ThreadCard } from './ThreadCard';
import { ThreadMenu } from './ThreadMenu';

export function ThreadList({ page, refresh, nextPage }: ListState<Thread>): ReactElement {
  const { t } = useTranslation('advisor');
  const { getErrorMessage } = useErrorMessages();
  const showToast = useToast();
  const [menuThread, setMenuThread] = useState<Thread | null>(null);
  const showError = (error: Error | null) => error && showToast(getErrorMessage(error));

  const { refreshControl } = usePullToRefresh(async () =>
    showError((await refresh.refetch({ cancelRefetch: false })).error),
  );

  return (
    <>
      <FlatList
        data={page?.results}
        renderItem={({ item }) => <ThreadCard thread={item} onOpenMenu={setMenuThread} />}
        contentContainerStyle={styles.list}
        refreshControl={refreshControl}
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
