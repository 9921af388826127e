import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState, FloatingButton, IconButton, Screen, SearchField, Text } from '@/components';
import { useProfile } from '@/session';
import { spacing } from '@/theme';

import type { Entry } from '../entry';
import { PagedList } from '../PagedList';
import { QUERY_KEYS, usePagedQuery } from '../queries';
import { useOpenSubmit } from '../useOpenSubmit';
import { CommunityMenu } from './CommunityMenu';
import { EntryRow } from './EntryRow';
import { type EntryFilters, FilterChips } from './FilterChips';
import { useDebouncedValue } from './useDebouncedValue';

const SEARCH_DELAY_MS = 400;
const MAX_SEARCH_LENGTH = 100;

export function CommunityScreen(): ReactElement {
  const { t } = useTranslation(['community', 'common', 'moderation']);
  const navigation = useNavigation();
  const openSubmit = useOpenSubmit();
  const isModerator = useProfile().role === 'moderator';
  const [filters, setFilters] = useState<EntryFilters>({});
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim().slice(0, MAX_SEARCH_LENGTH), SEARCH_DELAY_MS);
  const params = { ...filters, search: search || undefined };
  const query = usePagedQuery<Entry>(QUERY_KEYS.published, '/community', params);

  function clearFilters(): void {
    setFilters({});
    setSearchText('');
  }

  const emptyState = Object.values(params).some(Boolean) ? (
    <EmptyState
      illustration="search"
      title={t('list.noMatch.title')}
      message={t('list.noMatch.message')}
      action={{ label: t('list.noMatch.action'), variant: 'outlined', onPress: clearFilters }}
    />
  ) : (
    <EmptyState
      illustration="community"
      title={t('list.empty.title')}
      message={t('list.empty.message')}
    />
  );

  return (
    <Screen
      isTab
      isScrollable={false}
      title={t('common:tabs.community')}
      headerLeft={
        isModerator && (
          <IconButton
            icon="shield-checkmark-outline"
            label={t('moderation:title')}
            onPress={() => navigation.navigate('ModerationQueue')}
          />
        )
      }
      headerRight={<CommunityMenu />}
    >
      <View style={styles.controls}>
        <SearchField label={t('list.search')} value={searchText} onChangeText={setSearchText} />
        <FilterChips filters={filters} onChange={setFilters} />
      </View>
      <PagedList
        key={JSON.stringify(params)}
        hasFloatingButton
        query={query}
        getKey={(entry) => entry.id}
        renderItem={(entry) => <EntryRow entry={entry} />}
        emptyState={emptyState}
        header={
          <Text variant="bodySmall" color="textSecondary">
            {t('list.caption')}
          </Text>
        }
      />
      <FloatingButton icon="add" label={t('submit.open')} onPress={openSubmit} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
});
