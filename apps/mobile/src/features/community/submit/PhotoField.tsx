import { type MutationStatus, useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ApiError } from '@/api';
import { FieldError, Icon, Text, Touchable } from '@/components';
import { useErrorMessages } from '@/i18n';
import { usePhotoPicker } from '@/media';
import { useServices } from '@/services';
import { borderWidths, colors, radii, spacing } from '@/theme';

import { type Draft, type DraftPhoto, MAX_PHOTO_COUNT } from './draft';
import type { DraftStore } from './DraftStore';
import { PhotoTile } from './PhotoTile';

interface PhotoFieldProps {
  store: DraftStore;
  sendStatus: MutationStatus;
}

export function PhotoField({ store, sendStatus }: PhotoFieldProps): ReactElement {
  const { t } = useTranslation('community');
  const { getErrorMessage } = useErrorMessages();
  const services = useServices();
  const { getValues, setValue } = useFormContext<Draft>();
  const photos = useWatch<Draft, 'photos'>({ name: 'photos' });

  const addition = useMutation({
    mutationFn: async (selectPhoto: () => Promise<string | null>) => {
      const uri = await selectPhoto();
      if (!uri) return;
      const jpeg = await services.photos.compressPhoto(uri).catch(() => {
        throw new ApiError('invalid_image');
      });
      const photo = await store.writePhoto(jpeg);
      setValue('photos', [...getValues('photos'), photo].slice(0, MAX_PHOTO_COUNT));
    },
  });
  const pickPhoto = usePhotoPicker(store.name, (uri) => addition.mutate(async () => uri));

  function removePhoto(removedPhoto: DraftPhoto): void {
    setValue(
      'photos',
      photos.filter((photo) => photo.id !== removedPhoto.id),
    );
    void store.storage.files.removeFile(store.getFileName(removedPhoto));
  }

  function renderSlot(index: number): ReactElement | null {
    const photo = photos[index];
    if (photo) {
      return (
        <PhotoTile
          store={store}
          photo={photo}
          position={index + 1}
          sendStatus={sendStatus}
          onRemove={() => removePhoto(photo)}
        />
      );
    }
    if (index > photos.length) return <View style={[styles.emptySlot, styles.laterSlot]} />;
    return (
      <Touchable
        label={t('photos.add')}
        isDisabled={addition.isPending}
        onPress={() => addition.mutate(pickPhoto)}
        style={styles.emptySlot}
      >
        {addition.isPending ? (
          <ActivityIndicator color={colors.brand} />
        ) : (
          <Icon name="images-outline" size={28} />
        )}
        <Text variant="caption" color="brand" align="center">
          {t('photos.add')}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={styles.field}>
      <Text variant="label">{t('fields.optional', { label: t('photos.label') })}</Text>
      <View style={styles.slots}>
        {Array.from({ length: MAX_PHOTO_COUNT }, (_, index) => (
          <View key={photos[index]?.id ?? index} style={styles.slot}>
            {renderSlot(index)}
          </View>
        ))}
      </View>
      {addition.isError && <FieldError message={getErrorMessage(addition.error)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  slots: { flexDirection: 'row', gap: spacing.sm },
  slot: { flex: 1, aspectRatio: 1 },
  emptySlot: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.control,
    borderWidth: borderWidths.outline,
    borderStyle: 'dashed',
    borderColor: colors.controlOutline,
    backgroundColor: colors.surface,
  },
  laterSlot: { borderColor: colors.cardOutline, backgroundColor: colors.transparent },
});
