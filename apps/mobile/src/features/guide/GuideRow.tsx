import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  getThumbnailPath,
  Icon,
  Illustration,
  MediaImage,
  Text,
  ToxicityBadge,
} from '@/components';
import { markIfUnverified, type Plant, PlantName, useOpenGuidePlant } from '@/plants';
import { colors, opacities, radii, sizes, spacing } from '@/theme';

interface GuideRowProps {
  plant: Plant;
  matchedName?: string;
}

export const GuideRow = memo(function GuideRow({
  plant,
  matchedName,
}: GuideRowProps): ReactElement {
  const { t } = useTranslation('guide');
  const openGuidePlant = useOpenGuidePlant();
  const [photo] = plant.referencePhotos;
  // Faded, so that the drawing is not taken for a picture of this plant.
  const placeholder = (
    <View style={styles.placeholder}>
      <Illustration name="plant" size={40} />
    </View>
  );
  const isUnverified =
    matchedName !== undefined && markIfUnverified(plant, matchedName) !== matchedName;
  const isNameVisible = matchedName === plant.commonName || matchedName === plant.scientificName;

  return (
    <Card
      isCompact
      onPress={() => openGuidePlant(plant.plantId)}
      style={[styles.row, plant.toxicity === 'poisonous' && styles.poisonous]}
    >
      {photo ? (
        <MediaImage
          path={getThumbnailPath(photo)}
          fallback={placeholder}
          style={styles.thumbnail}
        />
      ) : (
        <View style={styles.thumbnail}>{placeholder}</View>
      )}
      <View style={styles.details}>
        <PlantName commonName={plant.commonName} scientificName={plant.scientificName} />
        {matchedName && (isUnverified || !isNameVisible) ? (
          <Text variant="labelSmall" color="brand">
            {t(isUnverified ? 'row.unverifiedName' : 'row.matchedName', { name: matchedName })}
          </Text>
        ) : null}
        <ToxicityBadge toxicity={plant.toxicity} />
      </View>
      {plant.isIdentifiable && (
        <View accessible role="img" aria-label={t('scanner.known')} style={styles.scannerMark}>
          <Icon name="camera-outline" size={18} color="controlOutline" />
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  poisonous: { borderColor: colors.dangerOutline },
  thumbnail: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.brandTint,
  },
  placeholder: { opacity: opacities.disabled },
  details: { flex: 1, gap: spacing.xs },
  scannerMark: { alignSelf: 'flex-start' },
});
