import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api';
import { useCatalog } from '@/catalog';
import { Button, Markdown, Notice, SafetyPanel, Text, ToxicityBadge } from '@/components';
import { Contraindications, PlantName, useOpenGuidePlant } from '@/plants';

import type { Entry } from '../entry';

interface CatalogWarningsProps {
  match: Entry['catalogMatch'];
  /** Until these arrive, the warnings come from the catalog on the phone. */
  serverWarnings?: Schemas['CatalogWarnings'] | null;
}

export function CatalogWarnings({ match, serverWarnings }: CatalogWarningsProps): ReactElement {
  const { t } = useTranslation('community');
  const { catalog } = useCatalog();
  const openGuidePlant = useOpenGuidePlant();

  if (!match) {
    return (
      <Notice
        severity="warning"
        icon="help-circle"
        title={t('catalog.noMatch.title')}
        message={t('catalog.noMatch.message')}
      />
    );
  }

  const warnings =
    serverWarnings ?? catalog?.plants.find((plant) => plant.plantId === match.plantId);
  return (
    <SafetyPanel icon="book" title={t('catalog.title')}>
      <PlantName commonName={warnings?.commonName ?? null} scientificName={match.scientificName} />
      <ToxicityBadge toxicity={match.toxicity} />
      {warnings ? <Markdown>{warnings.safety}</Markdown> : <Text>{t('catalog.notLoaded')}</Text>}
      {warnings && <Contraindications items={warnings.contraindications} />}
      <Button
        isCompact
        variant="dangerOutlined"
        icon="book-outline"
        label={t('catalog.openGuide')}
        onPress={() => openGuidePlant(match.plantId)}
      />
    </SafetyPanel>
  );
}
