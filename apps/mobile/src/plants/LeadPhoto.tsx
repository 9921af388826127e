import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import {
  formatCredit,
  Illustration,
  MediaImage,
  type Photo,
  PhotoViewer,
  Text,
  Touchable,
} from '@/components';
import { colors, radii, spacing } from '@/theme';

interface LeadPhotoProps {
  photo: Photo | undefined;
  /** A wide frame leaves room for what follows when the photo is not the main content. */
  isWide?: boolean;
}

export function LeadPhoto({ photo, isWide = false }: LeadPhotoProps): ReactElement {
  const { t } = useTranslation(['plant', 'common']);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);

  if (!photo) {
    return (
      <View style={styles.emptyFrame}>
        <Placeholder caption={t('photo.missing')} />
      </View>
    );
  }

  const credit = formatCredit(photo);
  return (
    <View style={styles.container}>
      <Touchable label={t('photo.open')} onPress={() => setViewerIndex(0)}>
        <MediaImage
          path={photo.url}
          label={t('common:photo.label')}
          placeholder={<ActivityIndicator color={colors.brand} />}
          fallback={<Placeholder caption={t('photo.unavailable')} />}
          style={[styles.frame, isWide && styles.wide]}
        />
      </Touchable>
      {credit ? (
        <Text variant="caption" color="textSecondary" align="right">
          {t('common:photo.credit', { credit })}
        </Text>
      ) : null}
      <PhotoViewer photos={[photo]} index={viewerIndex} onChangeIndex={setViewerIndex} />
    </View>
  );
}

function Placeholder({ caption }: { caption: string }): ReactElement {
  return (
    <View style={styles.placeholder}>
      <Illustration name="plant" size={96} />
      <Text variant="bodySmall" color="textMedium" align="center">
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  frame: { width: '100%', aspectRatio: 4 / 3, borderRadius: radii.card },
  wide: { aspectRatio: 16 / 9 },
  emptyFrame: { borderRadius: radii.card, backgroundColor: colors.brandTint },
  placeholder: { alignItems: 'center', gap: spacing.sm, padding: spacing.gutter },
});
