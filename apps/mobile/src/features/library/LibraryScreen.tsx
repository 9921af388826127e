import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmergencyButton, Screen, SegmentedControl } from '@/components';
import { spacing } from '@/theme';

import { ScanList } from './ScanList';

export type LibrarySegment = 'scans' | 'guide';

interface LibraryScreenProps {
  isTab: boolean;
  segment: LibrarySegment;
  onChangeSegment: (segment: LibrarySegment) => void;
  /** The content of the "guide" segment. */
  guide: ReactNode;
}

export function LibraryScreen(props: LibraryScreenProps): ReactElement {
  const { isTab, segment, onChangeSegment, guide } = props;
  const { t } = useTranslation(['library', 'common']);
  return (
    <Screen
      isTab={isTab}
      isScrollable={false}
      title={t('common:tabs.library')}
      headerRight={<EmergencyButton />}
    >
      <View style={styles.segments}>
        <SegmentedControl
          options={[
            { value: 'scans', label: t('segments.scans') },
            { value: 'guide', label: t('segments.guide') },
          ]}
          value={segment}
          onChange={onChangeSegment}
        />
      </View>
      {segment === 'guide' ? guide : <ScanList onOpenGuide={() => onChangeSegment('guide')} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
