import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmergencyButton, EmptyState, ErrorState, Screen } from '@/components';
import type { RootScreenProps } from '@/navigation/types';
import { AskAdvisorButton, PlantPageSkeleton, usePlantTitle } from '@/plants';
import { useScan } from '@/scans';
import { useIsSignedIn } from '@/session';

import { IdentifiedResult } from './IdentifiedResult';
import { NoPlantResult } from './NoPlantResult';
import { UncertainResult } from './UncertainResult';

export function PlantResultScreen({
  navigation,
  route,
}: RootScreenProps<'PlantResult'>): ReactElement {
  const { t } = useTranslation('plant');
  const isSignedIn = useIsSignedIn();
  const { data: scan, error, refetch } = useScan(route.params.scanId);
  const { titleProps, setIsIntroductionHidden } = usePlantTitle(t('title'), scan?.result);

  const mainAction = scan?.result ? (
    <AskAdvisorButton plant={scan.result} />
  ) : (
    <Button
      icon="camera-outline"
      label={t('retake')}
      onPress={() => navigation.popTo('Tabs', { screen: 'Scan' })}
    />
  );

  return (
    <Screen
      {...titleProps}
      headerRight={<EmergencyButton />}
      isScrollable={!scan?.result}
      footer={scan && isSignedIn ? mainAction : null}
    >
      {scan?.result && (
        <IdentifiedResult
          scan={scan}
          result={scan.result}
          onChangeIntroductionHidden={setIsIntroductionHidden}
        />
      )}
      {scan &&
        !scan.result &&
        (scan.status === 'no_plant' ? (
          <NoPlantResult scan={scan} />
        ) : (
          <UncertainResult scan={scan} />
        ))}
      {scan === null && (
        <EmptyState
          illustration="search"
          title={t('missing.title')}
          message={t('missing.message')}
        />
      )}
      {scan === undefined &&
        (error ? (
          <ErrorState error={error} onRetry={() => void refetch()} />
        ) : (
          <PlantPageSkeleton />
        ))}
    </Screen>
  );
}
