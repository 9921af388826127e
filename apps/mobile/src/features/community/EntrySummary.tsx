import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getMediaPath } from '@/api';
import { Illustration, MediaImage, Text } from '@/components';
import { colors, radii, sizes, spacing } from '@/theme';

import type { Entry } from './entry';

/** The thumbnail, title and plant of an entry in a list. */
export function EntrySummary({ entry, caption }: { entry: Entry; caption: string }): ReactElement {
  const [photoKey] = entry.photoKeys;
  const placeholder = <Illustration name={entry.type} size={56} />;
  return (
    <View style={styles.row}>
      {photoKey ? (
        <MediaImage
          path={getMediaPath(photoKey, 'thumbnail')}
          fallback={placeholder}
          style={styles.tile}
        />
      ) : (
        <View style={styles.tile}>{placeholder}</View>
      )}
      <View style={styles.texts}>
        <Text variant="label" numberOfLines={3}>
          {entry.title}
        </Text>
        <Text variant="bodySmall" color="textMedium" isItalic numberOfLines={2}>
          {entry.plantName}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {caption}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tile: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.brandTint,
  },
  texts: { flex: 1, gap: spacing.xxs },
});
