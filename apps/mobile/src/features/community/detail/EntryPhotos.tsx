import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getMediaPath } from '@/api';
import { MediaImage, PhotoViewer, Touchable } from '@/components';
import { radii, spacing } from '@/theme';

/** The first photo at full size, with thumbnails of the others beside it. */
export function EntryPhotos({ photoKeys }: { photoKeys: string[] }): ReactElement | null {
  const { t } = useTranslation();
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const [leadPhoto, ...otherPhotos] = photoKeys.map((key, index) => (
    <Touchable
      key={key}
      label={t('photo.open', { position: index + 1, total: photoKeys.length })}
      onPress={() => setViewerIndex(index)}
      style={styles.fill}
    >
      <MediaImage
        path={getMediaPath(key, index === 0 ? undefined : 'thumbnail')}
        style={styles.fill}
      />
    </Touchable>
  ));
  if (!leadPhoto) return null;

  return (
    <View style={styles.frame}>
      <View style={styles.lead}>{leadPhoto}</View>
      {otherPhotos.length > 0 && <View style={styles.side}>{otherPhotos}</View>}
      <PhotoViewer
        photos={photoKeys.map((key) => ({ url: getMediaPath(key) }))}
        index={viewerIndex}
        onChangeIndex={setViewerIndex}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 3 / 2,
    flexDirection: 'row',
    gap: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.card,
  },
  lead: { flex: 2 },
  side: { flex: 1, gap: spacing.xs },
  fill: { flex: 1 },
});
