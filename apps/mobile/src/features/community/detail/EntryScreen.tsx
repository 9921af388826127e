import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode, type Schemas } from '@/api';
import { EmergencyButton, EmptyState, ErrorState, Screen } from '@/components';
import { useLanguage } from '@/i18n';
import type { RootScreenProps } from '@/navigation/types';
import { PlantPageSkeleton } from '@/plants';
import { useApi } from '@/session';

import { findCachedEntry, QUERY_KEYS } from '../queries';
import { EntryPage } from './EntryPage';

export function EntryScreen({ route, navigation }: RootScreenProps<'Entry'>): ReactElement {
  const { entryId } = route.params;
  const { t } = useTranslation(['community', 'common']);
  const api = useApi();
  const queryClient = useQueryClient();
  const language = useLanguage();
  const detail = useQuery({
    queryKey: [...QUERY_KEYS.detail, entryId, language],
    queryFn: async () => (await api.get<Schemas['EntryDetail']>(`/community/${entryId}`)).data,
  });
  // The copy in a list opens at once, and also without a connection.
  const entry = detail.data ?? findCachedEntry(queryClient, entryId);

  function renderContent(): ReactElement {
    if (hasErrorCode(detail.error, 'not_found')) {
      return (
        <EmptyState
          illustration="community"
          title={t('entry.unavailable.title')}
          message={t('entry.unavailable.message')}
          action={{ label: t('common:actions.close'), onPress: navigation.goBack }}
        />
      );
    }
    if (entry) return <EntryPage entry={entry} />;
    if (detail.isPending) return <PlantPageSkeleton />;
    return (
      <ErrorState error={detail.error} onRetry={detail.refetch} isRetrying={detail.isFetching} />
    );
  }

  return (
    <Screen title={t('common:tabs.community')} headerRight={<EmergencyButton />}>
      {renderContent()}
    </Screen>
  );
}
