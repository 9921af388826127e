import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CitedText, Icon, Touchable, ToxicityBadge } from '@/components';
import { colors, radii, spacing } from '@/theme';

import { PlantName } from './PlantName';
import type { Plant } from './types';
import { useOpenGuidePlant } from './useOpenGuidePlant';

type RelatedPlantProps = Omit<Plant['similarSpecies'][number], 'difference'> & {
  difference?: string;
};

/** A similar species, or a species of a genus. It opens its guide page when it has one. */
export function RelatedPlant({
  plantId,
  commonName,
  scientificName,
  toxicity,
  difference,
}: RelatedPlantProps): ReactElement {
  const openGuidePlant = useOpenGuidePlant();
  const style = [styles.tile, toxicity === 'poisonous' && styles.poisonous];
  const content = (
    <>
      <View style={styles.titleRow}>
        <View style={styles.name}>
          <PlantName commonName={commonName} scientificName={scientificName} />
        </View>
        {plantId ? <Icon name="chevron-forward" size={18} color="controlOutline" /> : null}
      </View>
      <ToxicityBadge toxicity={toxicity ?? 'not_documented'} />
      {difference ? <CitedText>{difference}</CitedText> : null}
    </>
  );

  if (!plantId) return <View style={style}>{content}</View>;
  return (
    <Touchable role="link" style={style} onPress={() => openGuidePlant(plantId)}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.inset,
  },
  poisonous: { backgroundColor: colors.dangerTint },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
});
