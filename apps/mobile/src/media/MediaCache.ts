import { type ApiClient, downloadImage, getMediaPath } from '@/api';
import type { FileStorage } from '@/services';

const MEDIA_PATH_PATTERN = /^\/media\/([\w-][\w.-]*)(\?size=thumbnail)?$/;

/** How many images may be stored beside those that the app needs offline. */
export const MAX_EVICTABLE_COUNTS = { full: 100, thumbnail: 500 };

const getDirectory = (size: string) => `media/${size}`;

function getFileName(imageKey: string, size?: 'thumbnail'): string {
  return `${getDirectory(size ?? 'full')}/${imageKey}.jpg`;
}

/** An account's images on the phone. A stored image never changes, so none is revalidated. */
export class MediaCache {
  private readonly downloads = new Map<string, Promise<string>>();

  constructor(private readonly files: FileStorage) {}

  /** Returns the local URI for `mediaPath`. With `api` null, only the phone is searched. */
  async resolveUri(mediaPath: string, api: ApiClient | null): Promise<string> {
    const [, imageKey, thumbnailQuery] = MEDIA_PATH_PATTERN.exec(mediaPath) ?? [];
    if (!imageKey) throw new Error(`mediaPath is not a path of the media store: ${mediaPath}`);

    const fullUri = await this.files.getUri(getFileName(imageKey));
    const thumbnailUri = await this.files.getUri(getFileName(imageKey, 'thumbnail'));
    const storedUri = thumbnailQuery ? (thumbnailUri ?? fullUri) : fullUri;
    if (storedUri) return storedUri;

    try {
      if (!api) throw new Error(`${mediaPath} is not stored and api is null.`);
      return await this.downloadOnce(api, imageKey, thumbnailQuery ? 'thumbnail' : undefined);
    } catch (error) {
      if (thumbnailUri) return thumbnailUri;
      throw error;
    }
  }

  /** Stores a photo that this phone uploaded, so that it is never downloaded. */
  saveImage(imageKey: string, bytes: Uint8Array): Promise<void> {
    return this.files.writeFile(getFileName(imageKey), bytes);
  }

  async removeImage(imageKey: string): Promise<void> {
    await this.files.removeFile(getFileName(imageKey));
    await this.files.removeFile(getFileName(imageKey, 'thumbnail'));
  }

  /** Once the images outside `keptKeys` exceed the limit of their size, removes all of them. */
  async evictImages(keptKeys: ReadonlySet<string>): Promise<void> {
    for (const [size, maxCount] of Object.entries(MAX_EVICTABLE_COUNTS)) {
      const directory = getDirectory(size);
      const fileNames = await this.files.listFileNames(directory);
      const evictableNames = fileNames.filter((name) => !keptKeys.has(name.replace(/\.jpg$/, '')));
      if (evictableNames.length <= maxCount) continue;
      for (const name of evictableNames) await this.files.removeFile(`${directory}/${name}`);
    }
  }

  private downloadOnce(api: ApiClient, imageKey: string, size?: 'thumbnail'): Promise<string> {
    const fileName = getFileName(imageKey, size);
    const download =
      this.downloads.get(fileName) ??
      this.downloadFile(api, getMediaPath(imageKey, size), fileName).finally(() =>
        this.downloads.delete(fileName),
      );
    this.downloads.set(fileName, download);
    return download;
  }

  private async downloadFile(api: ApiClient, mediaPath: string, fileName: string): Promise<string> {
    await this.files.writeFile(fileName, await downloadImage(api, mediaPath));
    const uri = await this.files.getUri(fileName);
    if (!uri) throw new Error(`${fileName} does not exist after its download.`);
    return uri;
  }
}
