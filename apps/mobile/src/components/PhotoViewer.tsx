import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Modal, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/theme';

import { IconButton } from './IconButton';
import { MediaImage } from './MediaImage';
import { formatCredit, type Photo } from './photos';
import { Text } from './Text';
import { useOpenUrl } from './useOpenUrl';
import { useReducedMotion } from './useReducedMotion';

interface PhotoViewerProps {
  photos: readonly Photo[];
  /** The photo shown, or null when the viewer is closed. */
  index: number | null;
  onChangeIndex: (index: number | null) => void;
}

export function PhotoViewer({
  photos,
  index,
  onChangeIndex,
}: PhotoViewerProps): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const openUrl = useOpenUrl();

  const photo = index === null ? undefined : photos[index];
  if (index === null || !photo) return null;

  const { sourcePage } = photo;
  const credit = formatCredit(photo);
  const closeViewer = (): void => onChangeIndex(null);

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={closeViewer}
    >
      <StatusBar barStyle="light-content" />
      <View style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <View style={styles.bar}>
          <IconButton
            icon="close"
            label={t('actions.close')}
            color="onBackdrop"
            onPress={closeViewer}
          />
          {sourcePage ? (
            <IconButton
              icon="open-outline"
              label={t('photo.openSourcePage')}
              color="onBackdrop"
              onPress={() => openUrl(sourcePage)}
            />
          ) : null}
        </View>
        <MediaImage
          path={photo.url}
          label={t('photo.label')}
          resizeMode="contain"
          placeholder={<ActivityIndicator color={colors.onBackdrop} />}
          style={styles.photo}
        />
        {credit ? (
          <Text variant="bodySmall" color="onBackdrop" align="center" style={styles.credit}>
            {t('photo.credit', { credit })}
          </Text>
        ) : null}
        {photos.length > 1 && (
          <View style={styles.bar}>
            <IconButton
              icon="chevron-back"
              label={t('photo.previous')}
              color="onBackdrop"
              isDisabled={index === 0}
              onPress={() => onChangeIndex(index - 1)}
            />
            <Text variant="label" color="onBackdrop">
              {t('photo.position', { position: index + 1, total: photos.length })}
            </Text>
            <IconButton
              icon="chevron-forward"
              label={t('photo.next')}
              color="onBackdrop"
              isDisabled={index === photos.length - 1}
              onPress={() => onChangeIndex(index + 1)}
            />
          </View>
        )}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.backdrop },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.md,
  },
  photo: { flex: 1, backgroundColor: colors.backdrop },
  credit: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
