import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '@/theme';

import { MediaImage } from './MediaImage';
import { formatCredit, getThumbnailPath, type Photo } from './photos';
import { PhotoViewer } from './PhotoViewer';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PhotoStripProps {
  photos: readonly Photo[];
  size?: number;
}

/** Credited thumbnails that open the viewer. Renders nothing without photos. */
export function PhotoStrip({
  photos,
  size = sizes.thumbnail,
}: PhotoStripProps): ReactElement | null {
  const { t } = useTranslation();
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const credit = [...new Set(photos.map(formatCredit))].filter(Boolean).join(' · ');

  if (photos.length === 0) return null;
  return (
    <View style={styles.strip}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.strip}
      >
        {photos.map((photo, index) => (
          <Touchable
            key={photo.url}
            label={t('photo.open', { position: index + 1, total: photos.length })}
            onPress={() => setViewerIndex(index)}
          >
            <MediaImage
              path={getThumbnailPath(photo)}
              style={{ width: size, height: size, borderRadius: radii.thumbnail }}
            />
          </Touchable>
        ))}
      </ScrollView>
      {credit ? (
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {t('photo.credit', { credit })}
        </Text>
      ) : null}
      <PhotoViewer photos={photos} index={viewerIndex} onChangeIndex={setViewerIndex} />
    </View>
  );
}

const styles = StyleSheet.create({ strip: { gap: spacing.sm } });
