import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/theme';

import { MediaImage } from './MediaImage';
import { formatCredit, getThumbnailPath, type Photo } from './photos';
import { PhotoViewer } from './PhotoViewer';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Credited thumbnails, three to a row, that open the viewer. Renders nothing without photos. */
export function PhotoStrip({ photos }: { photos: readonly Photo[] }): ReactElement | null {
  const { t } = useTranslation();
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const credit = [...new Set(photos.map(formatCredit))].filter(Boolean).join(' · ');

  if (photos.length === 0) return null;
  return (
    <View style={styles.strip}>
      <View style={styles.grid}>
        {photos.map((photo, index) => (
          <Touchable
            key={photo.url}
            label={t('photo.open', { position: index + 1, total: photos.length })}
            onPress={() => setViewerIndex(index)}
            style={styles.cell}
          >
            <MediaImage path={getThumbnailPath(photo)} style={styles.photo} />
          </Touchable>
        ))}
      </View>
      {credit ? (
        <Text variant="caption" color="textSecondary">
          {t('photo.credit', { credit })}
        </Text>
      ) : null}
      <PhotoViewer photos={photos} index={viewerIndex} onChangeIndex={setViewerIndex} />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.3%', padding: spacing.xs },
  photo: { width: '100%', aspectRatio: 1, borderRadius: radii.thumbnail },
});
