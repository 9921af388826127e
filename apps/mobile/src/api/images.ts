import type { AxiosRequestConfig } from 'axios';

import type { ApiClient } from './createApiClient';

const IMAGE_TIMEOUT_MS = 30_000;

export function getMediaPath(imageKey: string, size?: 'thumbnail'): string {
  return size ? `/media/${imageKey}?size=${size}` : `/media/${imageKey}`;
}

/** Posts `imagePart`, from `FileStorage.createUploadPart`, as the multipart field `image`. */
export async function uploadImage<Body>(
  api: ApiClient,
  path: '/scans' | '/media',
  imagePart: Blob,
  config: AxiosRequestConfig = {},
): Promise<Body> {
  const form = new FormData();
  form.append('image', imagePart);
  return (await api.postForm<Body>(path, form, { timeout: IMAGE_TIMEOUT_MS, ...config })).data;
}

/** `Image` can drop the Authorization header on Android, so images come through the client. */
export async function downloadImage(api: ApiClient, mediaPath: string): Promise<Uint8Array> {
  const response = await api.get<ArrayBuffer>(mediaPath, {
    responseType: 'arraybuffer',
    timeout: IMAGE_TIMEOUT_MS,
  });
  return new Uint8Array(response.data);
}
