import { CameraView } from 'expo-camera';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { IconButton, Text } from '@/components';
import { colors, radii, sizes, spacing } from '@/theme';

import { FramingGuide } from './FramingGuide';
import { ShutterButton } from './ShutterButton';

/**
 * Just above the upload size; the sensor's full size can exhaust a small phone's memory. Android
 * takes the nearest supported size, and iOS accepts only the names of its presets.
 */
const PICTURE_SIZE = Platform.select({ android: '1600x1200', ios: '1920x1080' });

export interface ViewfinderProps {
  /** False releases the camera. */
  isActive: boolean;
  isBusy: boolean;
  badge: ReactNode;
  onShutter: (takePicture: () => Promise<string | null>) => void;
  onOpenGallery: () => void;
  onError: () => void;
}

export function Viewfinder(props: ViewfinderProps): ReactElement {
  const { isActive, isBusy, badge, onShutter, onOpenGallery, onError } = props;
  const { t } = useTranslation('scanner');
  const [camera, setCamera] = useState<CameraView | null>(null);
  const [readyCamera, setReadyCamera] = useState<CameraView | null>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);

  async function takePicture(): Promise<string | null> {
    // `takePictureAsync` must not be called before `onCameraReady`.
    if (!camera || camera !== readyCamera) return null;
    return (await camera.takePictureAsync({ quality: 0.9, shutterSound: false })).uri;
  }

  return (
    <>
      <View style={styles.frame}>
        {isActive && (
          <CameraView
            ref={setCamera}
            facing="back"
            pictureSize={PICTURE_SIZE}
            enableTorch={isTorchOn}
            onCameraReady={() => setReadyCamera(camera)}
            onMountError={onError}
            style={StyleSheet.absoluteFill}
          />
        )}
        {badge}
        <View style={styles.guideArea}>
          <View style={styles.guide}>
            <FramingGuide color="onBackdrop" />
          </View>
        </View>
        <View style={styles.tip}>
          <Text variant="labelSmall" color="onBackdrop" align="center">
            {t('tip')}
          </Text>
        </View>
      </View>
      <View style={styles.controls}>
        <IconButton
          icon="images-outline"
          tone="brand"
          size={sizes.control}
          label={t('choosePhoto')}
          onPress={onOpenGallery}
        />
        <ShutterButton
          isBusy={isBusy}
          isDisabled={camera === null || camera !== readyCamera}
          onPress={() => onShutter(takePicture)}
        />
        <IconButton
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          tone={isTorchOn ? 'solid' : 'brand'}
          size={sizes.control}
          label={t(isTorchOn ? 'torchOff' : 'torchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    alignItems: 'center',
    overflow: 'hidden',
    paddingTop: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.backdrop,
  },
  guideArea: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  guide: { flex: 1, maxHeight: 320, marginHorizontal: spacing.section },
  tip: {
    margin: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.backdrop,
  },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
});
