import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { colors } from '@/theme';

interface PullToRefresh {
  refreshControl: ReactElement<RefreshControlProps>;
  /** True only during a refresh that the user started, not during a background refetch. */
  isRefreshing: boolean;
  startRefresh: () => Promise<void>;
}

export function usePullToRefresh(refresh: () => Promise<unknown>): PullToRefresh {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function startRefresh(): Promise<void> {
    setIsRefreshing(true);
    await refresh().finally(() => setIsRefreshing(false));
  }

  const refreshControl = (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={startRefresh}
      colors={[colors.brand]}
      tintColor={colors.brand}
    />
  );
  return { refreshControl, isRefreshing, startRefresh };
}
