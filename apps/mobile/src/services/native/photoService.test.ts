import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { createPhotoService } from './photoService';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

/** Each encoding produces the next of `encodedSizes`, in bytes. */
function createService(encodedSizes: number[]) {
  const fileSizes = new Map([['source.heic', 8_000_000]]);
  const image = {
    release: jest.fn(),
    saveAsync: jest.fn(async ({ compress }: { compress: number }) => {
      fileSizes.set(`${compress}.jpg`, encodedSizes.shift() ?? 0);
      return { uri: `${compress}.jpg` };
    }),
  };
  const context = { release: jest.fn(), renderAsync: jest.fn(async () => image) };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  const service = createPhotoService({
    readBytes: async (uri) => new Uint8Array(fileSizes.get(uri) ?? 0),
    removeFile: (uri) => void fileSizes.delete(uri),
  });
  return { service, fileSizes, image, context };
}

test('a photo is decoded within 1280 pixels on both edges and always encoded as JPEG', async () => {
  const { service, image } = createService([100_000]);

  await service.compressPhoto('source.heic');

  expect(ImageManipulator.manipulate).toHaveBeenCalledWith('source.heic', {
    maxWidth: 1280,
    maxHeight: 1280,
  });
  expect(image.saveAsync.mock.calls).toEqual([[{ format: 'jpeg', compress: 0.75 }]]);
});

test.each([
  [[400_000, 250_000, 100_000], 250_000],
  [[900_000, 700_000, 500_000, 300_000], 300_000],
])('encodings of %j bytes give %i', async (encodedSizes, expectedSize) => {
  const { service } = createService([...encodedSizes]);

  expect((await service.compressPhoto('source.heic')).length).toBe(expectedSize);
});

test('a photo that stays above 1.5 MB is refused', async () => {
  const { service } = createService(Array(4).fill(1_500_001));

  await expect(service.compressPhoto('source.heic')).rejects.toThrow('MAX_BYTES');
});

test('compression leaves no temporary file and no bitmap', async () => {
  const { service, fileSizes, image, context } = createService([400_000, 200_000]);

  await service.compressPhoto('source.heic');

  expect(fileSizes.size).toBe(0);
  expect(image.release).toHaveBeenCalled();
  expect(context.release).toHaveBeenCalled();
});

test('a file that cannot be decoded is removed', async () => {
  const { service, fileSizes, context } = createService([]);
  context.renderAsync.mockRejectedValue(new Error('Decoding failed'));

  await expect(service.compressPhoto('source.heic')).rejects.toThrow('Decoding failed');
  expect(fileSizes.size).toBe(0);
});

test.each([
  [{ canceled: false, assets: [{ uri: 'picked.jpg' }] }, 'picked.jpg'],
  [{ canceled: true, assets: null }, null],
  [{ code: 'ERR_FAILED', message: 'Failed' }, null],
  [null, null],
])('the pending picker result %j is recovered as %s', async (result, expectedUri) => {
  jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValue(result as never);

  expect(await createService([]).service.recoverPickedPhoto()).toBe(expectedUri);
});
