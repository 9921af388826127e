import { z } from 'zod/v3';

import { type ApiClient, getMediaPath, ignoreNotFound, type Schemas } from '@/api';
import type { MediaCache } from '@/media/MediaCache';
import { type AccountStorage, createSerialExecutor } from '@/storage';

const PENDING_KEY = 'pendingReferencePhotos';
const PENDING_FORMAT = { version: 1, schema: z.array(z.string()) };

function listReferenceImageKeys({ status, result, candidates }: Schemas['Scan']): string[] {
  const plants = status === 'uncertain' ? candidates : result ? [result] : [];
  return plants.flatMap((plant) => plant.referencePhotos.map((photo) => photo.imageKey));
}

/** Downloads the thumbnails of a new scan's reference photos, so that they show offline. */
export class ReferencePhotoPrefetcher {
  private readonly runSerially = createSerialExecutor();

  constructor(
    private readonly storage: AccountStorage,
    private readonly media: MediaCache,
  ) {}

  addScan(scan: Schemas['Scan']): Promise<void> {
    return this.updatePending((keys) => [...new Set([...keys, ...listReferenceImageKeys(scan)])]);
  }

  /** A key stays pending until its download succeeds, so a lost connection only delays it. */
  async downloadPending(api: ApiClient): Promise<void> {
    for (const imageKey of await this.runSerially(() => this.readPending())) {
      await this.media.resolveUri(getMediaPath(imageKey, 'thumbnail'), api).catch(ignoreNotFound);
      await this.updatePending((keys) => keys.filter((key) => key !== imageKey));
    }
  }

  private async readPending(): Promise<string[]> {
    return (await this.storage.readValue(PENDING_KEY, PENDING_FORMAT)) ?? [];
  }

  private updatePending(update: (imageKeys: string[]) => string[]): Promise<void> {
    return this.runSerially(async () =>
      this.storage.writeValue(PENDING_KEY, PENDING_FORMAT, update(await this.readPending())),
    );
  }
}
