import { type MutationStatus, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { getMediaPath } from '@/api';
import { Icon, MediaImage, Text, Touchable } from '@/components';
import { colors, radii, spacing } from '@/theme';

import { QUERY_KEYS } from '../queries';
import type { DraftPhoto } from './draft';
import type { DraftStore } from './DraftStore';

interface PhotoTileProps {
  store: DraftStore;
  photo: DraftPhoto;
  /** Counts from 1. */
  position: number;
  sendStatus: MutationStatus;
  onRemove: () => void;
}

export function PhotoTile(props: PhotoTileProps): ReactElement {
  const { store, photo, position, sendStatus, onRemove } = props;
  const { t } = useTranslation('community');
  const { data: uri } = useQuery({
    queryKey: [...QUERY_KEYS.draft, 'photo', photo.id],
    queryFn: () => store.storage.files.getUri(store.getFileName(photo)),
    staleTime: 'static',
  });
  const hasFailed = sendStatus === 'error';
  const isStatusShown = photo.imageKey === null && (hasFailed || sendStatus === 'pending');

  return (
    <View style={styles.tile}>
      {uri ? <Image source={{ uri }} style={styles.image} /> : null}
      {!photo.isOnPhone && (
        <MediaImage path={getMediaPath(photo.id, 'thumbnail')} style={styles.image} />
      )}
      {isStatusShown && (
        <View style={[styles.status, hasFailed && styles.failure]}>
          <Text variant="badge" color="onBrand" align="center">
            {t(hasFailed ? 'photos.notSent' : 'photos.sending')}
          </Text>
        </View>
      )}
      <Touchable label={t('photos.remove', { position })} onPress={onRemove} style={styles.remove}>
        <View style={styles.removeDisc}>
          <Icon name="close" size={18} color="text" />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.brandTint,
  },
  image: { width: '100%', height: '100%' },
  status: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    padding: spacing.xs,
    backgroundColor: colors.brand,
  },
  failure: { backgroundColor: colors.danger },
  remove: { position: 'absolute', top: 0, right: 0, alignItems: 'flex-end', padding: spacing.xs },
  removeDisc: { padding: spacing.xs, borderRadius: radii.round, backgroundColor: colors.surface },
});
