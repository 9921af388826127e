import { i18n, type Language, LOCALES } from '@/i18n';

import type { Plant } from './types';

/** Returns a plant page as Markdown in `language`, with every warning before any use. */
export function composePlantText(
  plant: Plant,
  language: Language,
  warnings: readonly string[],
): string {
  const t = i18n.getFixedT(LOCALES[language], 'plant');
  const isPoisonous = plant.toxicity === 'poisonous';
  const contraindications = plant.contraindications.map((line) => `- ${line}`);
  const sections = [
    [t('sections.safety'), [plant.safety, ...contraindications].join('\n')],
    [t('sections.firstAid'), plant.exposureAdvice],
    [t('sections.recognition'), plant.features],
    [t(isPoisonous ? 'sections.recordedUses' : 'sections.uses'), plant.uses],
    [t('sections.preparation'), isPoisonous ? '' : plant.preparation],
    [t('sections.dosage'), isPoisonous ? '' : plant.dosage],
  ];
  return [
    `${plant.commonName} (${plant.scientificName})`,
    ...(isPoisonous ? [`${t('danger.title')}\n${t('danger.message')}`] : []),
    ...warnings,
    ...sections.filter(([, body]) => body).map(([title, body]) => `${title}\n${body}`),
    t(`review.${plant.reviewStatus}`),
    i18n.getFixedT(LOCALES[language])('disclaimer.text'),
  ].join('\n\n');
}

/** Returns the page as plain text for a message, followed by its numbered sources. */
export function composeShareText(
  plant: Plant,
  language: Language,
  warnings: readonly string[],
): string {
  const t = i18n.getFixedT(LOCALES[language]);
  const sources = plant.sources.map(({ number, citation, url }) =>
    `[${number}] ${citation} ${url ?? ''}`.trim(),
  );
  return [
    composePlantText(plant, language, warnings).replaceAll('**', ''),
    [t('sources.title'), ...sources].join('\n'),
    t('appName'),
  ].join('\n\n');
}
