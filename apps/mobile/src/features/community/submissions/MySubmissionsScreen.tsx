import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, EmptyState, IconButton, Screen, Touchable } from '@/components';
import { useFormatters } from '@/i18n';

import type { Entry } from '../entry';
import { EntrySummary } from '../EntrySummary';
import { PagedList } from '../PagedList';
import { QUERY_KEYS, usePagedQuery } from '../queries';
import { useOpenSubmit } from '../useOpenSubmit';
import { AuthorActions } from './AuthorActions';
import { EntryStatus } from './EntryStatus';

export function MySubmissionsScreen(): ReactElement {
  const { t } = useTranslation('community');
  const openSubmit = useOpenSubmit();
  const query = usePagedQuery<Entry>(QUERY_KEYS.own, '/community/mine');
  return (
    <Screen
      isScrollable={false}
      title={t('submissions.title')}
      headerRight={<IconButton icon="add" label={t('submit.open')} onPress={openSubmit} />}
    >
      <PagedList
        query={query}
        getKey={(entry) => entry.id}
        renderItem={(entry) => <SubmissionCard entry={entry} />}
        emptyState={
          <EmptyState
            illustration="community"
            title={t('submissions.empty.title')}
            message={t('submissions.empty.message')}
            action={{ icon: 'add', label: t('submit.open'), onPress: openSubmit }}
          />
        }
      />
    </Screen>
  );
}

function SubmissionCard({ entry }: { entry: Entry }): ReactElement {
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  return (
    <Card isCompact>
      <Touchable onPress={() => navigation.navigate('Entry', { entryId: entry.id })}>
        <EntrySummary entry={entry} caption={formatDate(entry.createdAt)} />
      </Touchable>
      <EntryStatus entry={entry} />
      <AuthorActions entry={entry} />
    </Card>
  );
}
