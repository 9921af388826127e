import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  formatCredit,
  getThumbnailPath,
  Icon,
  MediaImage,
  type Photo,
  PhotoStrip,
  PhotoViewer,
  Text,
  Touchable,
  ToxicityBadge,
} from '@/components';
import { type Plant, PlantName, useOpenGuidePlant } from '@/plants';
import { radii, sizes, spacing } from '@/theme';

interface ReplyPlantCardProps {
  scientificName: string;
  /** Missing until the catalog has been downloaded. */
  plant: Plant | undefined;
  photos: Photo[];
}

export function ReplyPlantCard(props: ReplyPlantCardProps): ReactElement {
  const { scientificName, plant, photos } = props;
  const { t } = useTranslation(['advisor', 'common']);
  const openGuidePlant = useOpenGuidePlant();
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const onlyPhoto = photos.length === 1 ? photos[0] : undefined;
  const name = <PlantName commonName={plant?.commonName ?? null} scientificName={scientificName} />;

  return (
    <Card isCompact>
      <View style={styles.row}>
        {onlyPhoto && (
          <Touchable label={t('openPhoto', { scientificName })} onPress={() => setViewerIndex(0)}>
            <MediaImage path={getThumbnailPath(onlyPhoto)} style={styles.thumbnail} />
          </Touchable>
        )}
        {plant ? (
          <Touchable
            role="link"
            accessibilityHint={t('openGuide')}
            onPress={() => openGuidePlant(plant.plantId)}
            style={[styles.row, styles.fill]}
          >
            <View style={styles.fill}>
              {name}
              <ToxicityBadge toxicity={plant.toxicity} />
            </View>
            <Icon name="chevron-forward" size={18} color="controlOutline" />
          </Touchable>
        ) : (
          <View style={styles.fill}>{name}</View>
        )}
      </View>
      {onlyPhoto ? (
        <>
          <Text variant="caption" color="textSecondary">
            {t('common:photo.credit', { credit: formatCredit(onlyPhoto) })}
          </Text>
          <PhotoViewer photos={photos} index={viewerIndex} onChangeIndex={setViewerIndex} />
        </>
      ) : (
        <PhotoStrip photos={photos} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1, gap: spacing.xs },
  thumbnail: { width: sizes.thumbnail, height: sizes.thumbnail, borderRadius: radii.thumbnail },
});
