import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '@/api';
import { Button, Card, EmptyState, Screen, Text, useToast } from '@/components';
import { useErrorMessages } from '@/i18n';
import { useApi } from '@/session';

import { PagedList } from '../PagedList';
import { QUERY_KEYS, useCommunityMutation, usePagedQuery } from '../queries';

const PATH = '/community/hidden-authors';

export function HiddenAuthorsScreen(): ReactElement {
  const { t } = useTranslation('community');
  const query = usePagedQuery<Schemas['HiddenAuthor']>(QUERY_KEYS.hiddenAuthors, PATH);
  return (
    <Screen isScrollable={false} title={t('hiddenAuthors.title')}>
      <PagedList
        query={query}
        getKey={({ author }) => author.id}
        renderItem={({ author }) => <HiddenAuthorRow author={author} />}
        emptyState={
          <EmptyState
            illustration="community"
            title={t('hiddenAuthors.empty.title')}
            message={t('hiddenAuthors.empty.message')}
          />
        }
      />
    </Screen>
  );
}

function HiddenAuthorRow({ author }: Schemas['HiddenAuthor']): ReactElement {
  const { t } = useTranslation('community');
  const { getErrorMessage } = useErrorMessages();
  const api = useApi();
  const showToast = useToast();
  const unhiding = useCommunityMutation({
    mutationFn: () => api.delete(`${PATH}/${author.id}`),
    onSuccess: () => showToast(t('hiddenAuthors.shown', { author: author.displayName })),
    onError: (error) => showToast(getErrorMessage(error)),
  });
  return (
    <Card isCompact style={styles.row}>
      <Text variant="label" style={styles.name}>
        {author.displayName}
      </Text>
      <Button
        isCompact
        variant="tinted"
        icon="eye-outline"
        label={t('hiddenAuthors.show')}
        isBusy={unhiding.isPending}
        isDisabled={unhiding.isSuccess}
        onPress={unhiding.mutate}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
});
