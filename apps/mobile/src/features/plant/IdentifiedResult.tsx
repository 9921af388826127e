import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api';
import { useCatalog } from '@/catalog';
import { Badge, Notice } from '@/components';
import { LOCALES, useFormatters } from '@/i18n';
import { LeadPhoto, PlantPage, useOpenGuidePlant } from '@/plants';
import { getScanPhotoPath } from '@/scans';

import { DeleteScanButton } from './DeleteScanButton';
import { formatCandidateNames, listPoisonWarnings } from './poisonWarnings';
import { ScanNotices } from './ScanNotices';

interface IdentifiedResultProps {
  scan: Schemas['Scan'];
  result: Schemas['PlantResult'];
  onChangeIntroductionHidden: (isHidden: boolean) => void;
}

export function IdentifiedResult({
  scan,
  result,
  onChangeIntroductionHidden,
}: IdentifiedResultProps): ReactElement {
  const { t, i18n } = useTranslation('plant');
  const { formatPercent } = useFormatters();
  const openGuidePlant = useOpenGuidePlant();
  const { catalog, downloadedAt = 0 } = useCatalog();

  const currentPlant = catalog?.plants.find(({ plantId }) => plantId === result.plantId);
  // When the phone's guide is older than the result, the result holds the current safety data.
  const isGuideNewer = downloadedAt >= Date.parse(result.cachedAt);
  const hasSafetyChanged =
    isGuideNewer &&
    currentPlant !== undefined &&
    currentPlant.safetyVersion !== result.safetyVersion;
  // The saved text of a plant that is now listed as poisonous would still give a dose.
  const isNowPoisonous = hasSafetyChanged && currentPlant.toxicity === 'poisonous';
  const plant = isNowPoisonous ? currentPlant : result;
  const language = isNowPoisonous && catalog ? catalog.language : result.language;
  const hasTranslation = currentPlant !== undefined && catalog?.language !== result.language;
  const guideAction = {
    label: t('openCurrentPage'),
    onPress: () => openGuidePlant(result.plantId),
  };

  const changeKey = isNowPoisonous ? 'safetyChanged.nowPoisonous' : 'safetyChanged.message';

  const translateResult = i18n.getFixedT(LOCALES[language], 'plant');
  const poisonousNames = formatCandidateNames(listPoisonWarnings(scan));
  const warnings = [
    poisonousNames && translateResult('poisonWarning.message', { names: poisonousNames }),
    scan.isDemo && translateResult('demo.message'),
    hasSafetyChanged && `${translateResult('safetyChanged.title')}\n${translateResult(changeKey)}`,
    translateResult('match.request'),
  ].filter((warning): warning is string => Boolean(warning));

  return (
    <PlantPage
      isScanResult
      plant={plant}
      language={language}
      warnings={warnings}
      onChangeIntroductionHidden={onChangeIntroductionHidden}
      notices={
        <>
          <ScanNotices scan={scan} />
          {hasSafetyChanged && (
            <Notice
              severity="warning"
              title={t('safetyChanged.title')}
              message={t(changeKey)}
              action={isNowPoisonous ? undefined : guideAction}
            />
          )}
          {hasTranslation && !hasSafetyChanged && (
            <Notice
              severity="info"
              icon="language"
              message={t('savedInOtherLanguage')}
              action={guideAction}
            />
          )}
        </>
      }
      photo={
        <LeadPhoto
          photo={{ url: getScanPhotoPath(scan) }}
          isWide={plant.toxicity === 'poisonous' || poisonousNames !== '' || hasSafetyChanged}
        />
      }
      badges={
        <Badge icon="scan" label={t('confidence', { percent: formatPercent(scan.confidence) })} />
      }
      closing={<DeleteScanButton scan={scan} />}
    />
  );
}
