import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api';
import { Notice } from '@/components';
import { useOpenGuidePlant } from '@/plants';

import { formatCandidateNames, listPoisonWarnings } from './poisonWarnings';

/** The notices that open a result of any status. */
export function ScanNotices({ scan }: { scan: Schemas['Scan'] }): ReactElement {
  const { t } = useTranslation('plant');
  const openGuidePlant = useOpenGuidePlant();
  const poisonWarnings = listPoisonWarnings(scan);
  // An uncertain result shows its candidates' cards instead.
  const comparedPlantId = scan.result ? poisonWarnings[0]?.plantId : null;

  return (
    <>
      {poisonWarnings.length > 0 && (
        <Notice
          severity="urgent"
          icon="skull"
          title={t('poisonWarning.title')}
          message={t('poisonWarning.message', { names: formatCandidateNames(poisonWarnings) })}
          action={
            comparedPlantId
              ? {
                  icon: 'eye-outline',
                  label: t('poisonWarning.compare'),
                  onPress: () => openGuidePlant(comparedPlantId),
                }
              : undefined
          }
        />
      )}
      {scan.isDemo && (
        <Notice
          severity="warning"
          icon="construct"
          title={t('demo.title')}
          message={t('demo.message')}
        />
      )}
    </>
  );
}
