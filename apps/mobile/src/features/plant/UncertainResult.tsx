import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api';
import { DisclaimerFooter, Notice, Text } from '@/components';
import { LeadPhoto } from '@/plants';
import { getScanPhotoPath } from '@/scans';

import { CandidateCard } from './CandidateCard';
import { DeleteScanButton } from './DeleteScanButton';
import { PhotoTips } from './PhotoTips';
import { ScanNotices } from './ScanNotices';

const MAX_CANDIDATE_COUNT = 3;

export function UncertainResult({ scan }: { scan: Schemas['Scan'] }): ReactElement {
  const { t } = useTranslation('plant');
  return (
    <>
      <Notice
        severity="warning"
        icon="help-circle"
        title={t('uncertain.title')}
        message={t('uncertain.message')}
      />
      <ScanNotices scan={scan} />
      <LeadPhoto isWide photo={{ url: getScanPhotoPath(scan) }} />
      <Text role="heading" variant="heading">
        {t('uncertain.candidates')}
      </Text>
      {scan.candidates.slice(0, MAX_CANDIDATE_COUNT).map((candidate) => (
        <CandidateCard key={candidate.name} candidate={candidate} />
      ))}
      <PhotoTips />
      <DisclaimerFooter />
      <DeleteScanButton scan={scan} />
    </>
  );
}
