import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api';
import { EmptyState, Screen, Text } from '@/components';

import { PagedList } from '../PagedList';
import { QUERY_KEYS, usePagedQuery } from '../queries';
import { QueueCard } from './QueueCard';

export function ModerationQueueScreen(): ReactElement {
  const { t } = useTranslation('moderation');
  const query = usePagedQuery<Schemas['QueuedEntry']>(QUERY_KEYS.queue, '/moderation');
  return (
    <Screen isScrollable={false} title={t('title')}>
      <PagedList
        query={query}
        getKey={(entry) => entry.id}
        renderItem={(entry) => (
          <View role="group" aria-label={entry.title}>
            <QueueCard entry={entry} />
          </View>
        )}
        header={
          <Text variant="bodySmall" color="textSecondary">
            {t('caption')}
          </Text>
        }
        emptyState={
          <EmptyState illustration="plant" title={t('empty.title')} message={t('empty.message')} />
        }
      />
    </Screen>
  );
}
