import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmergencyButton, QuotaBadge, Screen } from '@/components';
import { useProfile } from '@/session';
import { spacing } from '@/theme';

import { CameraPanel } from './CameraPanel';
import { CaptureProblemSheet } from './CaptureProblemSheet';
import { IdentifyingPanel } from './IdentifyingPanel';
import { QueueSummary } from './QueueSummary';
import { usePhotoCapture } from './usePhotoCapture';
import { useWatchedScan } from './useWatchedScan';

export function ScannerScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { plan, scans } = useProfile().planState;
  const watchedScan = useWatchedScan();
  const capture = usePhotoCapture(watchedScan.watchItem);

  const quotaBadge = (
    <QuotaBadge
      kind="scans"
      remaining={scans.remaining}
      isFairUse={plan === 'institution'}
      onPress={() => navigation.navigate('Plans')}
    />
  );

  return (
    <Screen isTab isScrollable={false} title={t('tabs.scan')} headerRight={<EmergencyButton />}>
      <View style={styles.content}>
        {watchedScan.itemId ? (
          <IdentifyingPanel
            itemId={watchedScan.itemId}
            status={watchedScan.status}
            onClose={watchedScan.stopWatching}
          />
        ) : (
          <>
            <QueueSummary />
            <CameraPanel
              badge={quotaBadge}
              isBusy={capture.isCompressing}
              onShutter={capture.captureFromCamera}
              onOpenGallery={capture.captureFromGallery}
            />
          </>
        )}
      </View>
      <CaptureProblemSheet problem={capture.problem} onClose={capture.dismissProblem} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.lg,
  },
});
