import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ErrorState, SkeletonList } from '@/components';
import { useScanRestore } from '@/scans';
import { useIsSignedIn, useProfile } from '@/session';

interface ScanListPlaceholderProps {
  isLoading: boolean;
  isSearching: boolean;
  onOpenGuide: () => void;
}

/** Tells apart the reasons for a list without rows. */
export function ScanListPlaceholder(props: ScanListPlaceholderProps): ReactElement {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  const restore = useScanRestore();
  const { plan, scans } = useProfile().planState;
  const mayHaveScansOnServer = plan !== 'trial' || scans.used > 0;

  if (props.isSearching) {
    return (
      <EmptyState
        illustration="search"
        title={t('noMatch.title')}
        message={t('noMatch.text')}
        action={{ variant: 'outlined', label: t('noMatch.action'), onPress: props.onOpenGuide }}
      />
    );
  }
  if (props.isLoading) return <SkeletonList hasThumbnail />;
  if (restore.isLoadingError && mayHaveScansOnServer) {
    return <ErrorState error={restore.error} onRetry={restore.refetch} />;
  }

  const scanAction = {
    icon: 'camera',
    label: t('empty.action'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Scan' }),
  } as const;
  return (
    <EmptyState
      illustration="library"
      title={t('empty.title')}
      message={t('empty.text')}
      action={isSignedIn ? scanAction : undefined}
    />
  );
}
