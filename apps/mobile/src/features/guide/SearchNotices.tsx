import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlantMatch } from '@/catalog';
import { Notice } from '@/components';

/** `matches` must be unfiltered, so that a filter cannot hide a poisonous namesake. */
export function SearchNotices({
  matches,
}: {
  matches: readonly PlantMatch[];
}): ReactElement | null {
  const { t } = useTranslation('guide');

  if (matches[0]?.kind === 'typo')
    return <Notice severity="info" message={t('search.approximate')} />;

  const namesakes = matches.filter(({ kind }) => kind === 'exact').map(({ plant }) => plant);
  if (namesakes.length < 2) return null;

  const title = t('sharedName.title', { total: namesakes.length });
  const poisonousNames = namesakes
    .filter(({ toxicity }) => toxicity === 'poisonous')
    .map(({ scientificName }) => scientificName)
    .join(', ');
  if (!poisonousNames)
    return <Notice severity="warning" title={title} message={t('sharedName.message')} />;
  return (
    <Notice
      severity="urgent"
      icon="skull"
      title={title}
      message={t('sharedName.poisonous', { names: poisonousNames })}
    />
  );
}
