import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { PhotoService } from '../types';

const MAX_EDGE_PIXELS = 1280;
const MAX_BYTES = 1_500_000;
/** Uploads in 10 s at 200 kbit/s. */
const TARGET_BYTES = 250_000;
const JPEG_QUALITIES = [0.75, 0.6, 0.45, 0.3];

export interface TemporaryFiles {
  readBytes(uri: string): Promise<Uint8Array>;
  removeFile(uri: string): void;
}

async function encodeJpeg(image: ImageRef, files: TemporaryFiles): Promise<Uint8Array> {
  let bytes: Uint8Array = new Uint8Array();
  for (const compress of JPEG_QUALITIES) {
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress });
    bytes = await files.readBytes(uri);
    files.removeFile(uri);
    if (bytes.length <= TARGET_BYTES) return bytes;
  }
  if (bytes.length > MAX_BYTES) {
    throw new Error(`The JPEG has ${bytes.length} bytes; MAX_BYTES is ${MAX_BYTES}.`);
  }
  return bytes;
}

function getPickedUri(
  result: ImagePicker.ImagePickerResult | ImagePicker.ImagePickerErrorResult | null,
): string | null {
  return result && 'assets' in result ? (result.assets?.[0]?.uri ?? null) : null;
}

export function createPhotoService(files: TemporaryFiles): PhotoService {
  return {
    pickPhoto: async () =>
      getPickedUri(await ImagePicker.launchImageLibraryAsync({ mediaTypes: 'images' })),

    recoverPickedPhoto: async () => getPickedUri(await ImagePicker.getPendingResultAsync()),

    async compressPhoto(uri) {
      // The bounds apply while decoding, so a 50-megapixel photo is never in memory at full size.
      const context = ImageManipulator.manipulate(uri, {
        maxWidth: MAX_EDGE_PIXELS,
        maxHeight: MAX_EDGE_PIXELS,
      });
      let image: ImageRef | undefined;
      try {
        image = await context.renderAsync();
        return await encodeJpeg(image, files);
      } finally {
        image?.release();
        context.release();
        files.removeFile(uri);
      }
    },
  };
}
