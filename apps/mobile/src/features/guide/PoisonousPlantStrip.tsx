import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ChipRow, getThumbnailPath, IconDisc, MediaImage, Text, Touchable } from '@/components';
import { type Plant, useOpenGuidePlant } from '@/plants';
import { radii, spacing } from '@/theme';

const TILE_WIDTH = 104;
/** Bounds the thumbnails that opening the guide downloads. */
const MAX_PLANT_COUNT = 6;
const MIN_PLANT_COUNT = 3;

/** Photos of poisonous plants, to learn them by sight. Renders nothing with too few photos. */
export function PoisonousPlantStrip({ plants }: { plants: readonly Plant[] }): ReactElement | null {
  const { t } = useTranslation(['guide', 'common']);
  const openGuidePlant = useOpenGuidePlant();
  const { fontScale } = useWindowDimensions();
  const tiles = plants
    .filter(({ toxicity }) => toxicity === 'poisonous')
    .flatMap((plant) => plant.referencePhotos.slice(0, 1).map((photo) => ({ plant, photo })))
    .slice(0, MAX_PLANT_COUNT);

  if (tiles.length < MIN_PLANT_COUNT) return null;
  return (
    <View style={styles.section}>
      <Text role="heading" variant="label">
        {t('poisonousPlants')}
      </Text>
      <ChipRow isScrollable>
        {tiles.map(({ plant, photo }) => (
          <Touchable
            key={plant.plantId}
            label={`${plant.commonName}, ${t('common:toxicity.poisonous')}`}
            onPress={() => openGuidePlant(plant.plantId)}
            style={[styles.tile, { width: TILE_WIDTH * Math.max(fontScale, 1) }]}
          >
            <MediaImage path={getThumbnailPath(photo)} style={styles.photo} />
            <View style={styles.mark}>
              <IconDisc icon="skull" tone="urgent" size={28} />
            </View>
            <Text variant="labelSmall">{plant.commonName}</Text>
          </Touchable>
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  tile: { gap: spacing.xs },
  photo: { width: '100%', aspectRatio: 1, borderRadius: radii.panel },
  mark: { position: 'absolute', top: spacing.xs, left: spacing.xs },
});
