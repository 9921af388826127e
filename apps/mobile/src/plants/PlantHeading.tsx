import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text, ToxicityBadge } from '@/components';
import type { Language } from '@/i18n';
import { spacing } from '@/theme';

import { listAlternativeNames } from './localNames';
import type { Plant } from './types';

interface PlantHeadingProps {
  plant: Plant;
  language: Language;
  badges?: ReactNode;
  /** Shown beside the name. */
  action: ReactNode;
}

export function PlantHeading({ plant, language, badges, action }: PlantHeadingProps): ReactElement {
  const { t } = useTranslation('plant');
  const hasCommonName = plant.commonName !== plant.scientificName;
  const alternativeNames = listAlternativeNames(plant, language);

  return (
    <View style={styles.heading}>
      <View style={styles.nameRow}>
        <View style={styles.names}>
          <Text role="heading" variant="title" isItalic={!hasCommonName}>
            {plant.commonName}
          </Text>
          {hasCommonName && (
            <Text variant="heading" color="brand" isItalic>
              {plant.scientificName}
            </Text>
          )}
        </View>
        {action}
      </View>
      {alternativeNames.length > 0 && (
        <Text variant="bodySmall" color="textMedium">
          {t('names.alternatives', { names: alternativeNames.join(', ') })}
        </Text>
      )}
      <View style={styles.badges}>
        <ToxicityBadge toxicity={plant.toxicity} />
        {badges}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  names: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
