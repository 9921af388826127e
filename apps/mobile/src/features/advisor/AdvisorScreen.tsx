import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import {
  Button,
  EmergencyButton,
  ErrorState,
  FloatingButton,
  QuotaBadge,
  Screen,
  SkeletonList,
} from '@/components';
import { useIsOnline } from '@/services';
import { useProfile } from '@/session';
import { screenContentStyle, spacing } from '@/theme';

import { useThreads } from './data/threadHooks';
import { OfflineNotice } from './OfflineNotice';
import { ThreadList } from './ThreadList';
import { Welcome } from './Welcome';

export function AdvisorScreen(): ReactElement {
  const { t } = useTranslation(['advisor', 'common']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { plan, queries } = useProfile().planState;
  const threads = useThreads();
  const { page, refresh } = threads;
  const hasThreads = Boolean(page?.results.length);
  const openNewThread = () => navigation.navigate('Thread', {});

  function renderPlaceholder(): ReactElement {
    if (page || !isOnline) {
      return <Welcome onAsk={(question) => navigation.navigate('Thread', { question })} />;
    }
    if (!refresh.error) return <SkeletonList rowCount={4} />;
    return <ErrorState error={refresh.error} onRetry={() => void refresh.refetch()} />;
  }

  function renderFooter(): ReactElement | null {
    if (!isOnline) return <OfflineNotice />;
    if (hasThreads) return null;
    return <Button icon="create-outline" label={t('writeQuestion')} onPress={openNewThread} />;
  }

  return (
    <Screen
      isTab
      isScrollable={false}
      title={t('common:tabs.advisor')}
      headerRight={<EmergencyButton />}
      footer={renderFooter()}
    >
      <View style={styles.quota}>
        <QuotaBadge
          kind="queries"
          remaining={queries.remaining}
          isFairUse={plan === 'institution'}
          onPress={() => navigation.navigate('Plans')}
        />
      </View>
      {hasThreads ? (
        <ThreadList {...threads} />
      ) : (
        <ScrollView contentContainerStyle={screenContentStyle}>{renderPlaceholder()}</ScrollView>
      )}
      {hasThreads && isOnline && (
        <FloatingButton icon="add" label={t('newQuestion')} onPress={openNewThread} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ quota: { alignItems: 'center', marginTop: -spacing.md } });
