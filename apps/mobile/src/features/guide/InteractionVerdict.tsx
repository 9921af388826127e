import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatCitations, Notice } from '@/components';
import type { Interaction, Plant } from '@/plants';
import { spacing } from '@/theme';

/** Classes that describe many medicines, which a user would not know to select. */
const BROAD_CLASSES = ['oral_medicines', 'liver_metabolised_medicines'];

const EFFECT_STYLES: Record<Interaction['effect'], ComponentProps<typeof Notice>> = {
  interaction: { severity: 'error', icon: 'warning' },
  possible_interaction: { severity: 'warning' },
  no_effect_found: { severity: 'info', icon: 'flask' },
};

interface InteractionVerdictProps {
  plant: Plant;
  drugClass: string;
}

export function InteractionVerdict({ plant, drugClass }: InteractionVerdictProps): ReactElement {
  const { t } = useTranslation('guide');
  const interactions = plant.interactions.filter((item) => item.drugClass === drugClass);
  const broadInteractions = plant.interactions.filter(
    (item) =>
      item.drugClass !== drugClass &&
      item.effect !== 'no_effect_found' &&
      BROAD_CLASSES.includes(item.drugClass),
  );
  const describeInteraction = ({ text, sourceNumbers }: Interaction): string =>
    `${text} ${formatCitations(sourceNumbers)}`;

  return (
    <View style={styles.verdicts}>
      {interactions.length === 0 && (
        <Notice
          severity="unknown"
          title={t('medicines.noData.title')}
          message={t('medicines.noData.message')}
        />
      )}
      {interactions.map((item, index) => (
        <Notice
          key={index}
          {...EFFECT_STYLES[item.effect]}
          title={t(`medicines.effects.${item.effect}`)}
          message={describeInteraction(item)}
        />
      ))}
      {broadInteractions.map((item, index) => (
        <Notice
          key={index}
          {...EFFECT_STYLES[item.effect]}
          title={t('medicines.mayAlsoApply', { label: item.drugClassLabel })}
          message={describeInteraction(item)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ verdicts: { gap: spacing.sm, paddingBottom: spacing.md } });
