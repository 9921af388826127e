import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  CitedText,
  DisclaimerFooter,
  Markdown,
  Notice,
  ReadAloudButton,
  SafetyPanel,
  SourceList,
} from '@/components';
import type { Language } from '@/i18n';

import { DangerBanner } from './DangerBanner';
import { NamesCard } from './NamesCard';
import { PlantHeading } from './PlantHeading';
import { composePlantText } from './plantText';
import { RecognitionCard } from './RecognitionCard';
import { SafetyCard } from './SafetyCard';
import { SafetyShortcut } from './SafetyShortcut';
import { type PageSection, SectionedPage } from './SectionedPage';
import { ShareButton } from './ShareButton';
import { SourceLine } from './SourceLine';
import type { Plant } from './types';
import { UsesCard } from './UsesCard';

interface PlantPageProps {
  plant: Plant;
  /** The language of the plant's text. A saved result keeps the one that it was scanned in. */
  language: Language;
  photo: ReactNode;
  isScanResult?: boolean;
  /** Shown above the photo. */
  notices?: ReactNode;
  /** The text of `notices`, in `language`, for reading aloud and sharing. */
  warnings?: readonly string[];
  badges?: ReactNode;
  closing?: ReactNode;
  onChangeIntroductionHidden: (isHidden: boolean) => void;
}

/** The body of Plant Result and of a guide page. */
export function PlantPage({
  plant,
  language,
  photo,
  isScanResult = false,
  notices,
  warnings = [],
  badges,
  closing,
  onChangeIntroductionHidden,
}: PlantPageProps): ReactElement {
  const { t } = useTranslation('plant');
  const sections = usePlantSections(plant, language, isScanResult);
  const isPoisonous = plant.toxicity === 'poisonous';
  return (
    <SectionedPage
      onChangeIntroductionHidden={onChangeIntroductionHidden}
      renderIntroduction={(scrollToSection) => (
        <>
          {isPoisonous && <DangerBanner />}
          {notices}
          {photo}
          <PlantHeading
            plant={plant}
            language={language}
            badges={badges}
            action={<ShareButton plant={plant} language={language} warnings={warnings} />}
          />
          {!isPoisonous && (
            <SafetyShortcut
              contraindications={plant.contraindications}
              onPress={() => scrollToSection(sections.findIndex(({ isDanger }) => isDanger))}
            />
          )}
          <CitedText>{plant.summary}</CitedText>
          <ReadAloudButton text={composePlantText(plant, language, warnings)} language={language} />
        </>
      )}
      sections={sections}
      closing={
        <>
          <Notice severity="info" message={t(`review.${plant.reviewStatus}`)} />
          <DisclaimerFooter />
          {closing}
        </>
      }
    />
  );
}

function usePlantSections(plant: Plant, language: Language, isScanResult: boolean): PageSection[] {
  const { t } = useTranslation(['plant', 'common']);

  const createInstructions = (section: 'preparation' | 'dosage'): PageSection => ({
    label: t(`chips.${section}`),
    content: (
      <Card
        icon={section === 'dosage' ? 'scale-outline' : 'cafe-outline'}
        title={t(`sections.${section}`)}
      >
        <Markdown>{plant[section]}</Markdown>
        <SourceLine plant={plant} section={section} />
      </Card>
    ),
  });
  const firstAid = {
    label: t('chips.firstAid'),
    isDanger: true,
    content: (
      <SafetyPanel icon="medkit" title={t('sections.firstAid')}>
        <Markdown>{plant.exposureAdvice}</Markdown>
      </SafetyPanel>
    ),
  };
  const safety = {
    label: t('chips.safety'),
    isDanger: true,
    content: <SafetyCard plant={plant} />,
  };
  const recognition = {
    label: t('chips.recognition'),
    content: <RecognitionCard plant={plant} isScanResult={isScanResult} />,
  };
  const uses = { label: t('chips.uses'), content: <UsesCard plant={plant} /> };
  const names = {
    label: t('sections.names'),
    content: <NamesCard plant={plant} language={language} />,
  };
  const sources = {
    label: t('common:sources.title'),
    content: (
      <Card icon="library-outline" title={t('common:sources.title')}>
        <SourceList sources={plant.sources} />
      </Card>
    ),
  };

  if (plant.toxicity === 'poisonous') return [firstAid, safety, recognition, uses, names, sources];
  return [
    recognition,
    safety,
    uses,
    createInstructions('preparation'),
    createInstructions('dosage'),
    names,
    sources,
  ];
}
