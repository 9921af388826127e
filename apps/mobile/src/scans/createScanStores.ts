import type { MediaCache } from '@/media/MediaCache';
import type { AccountStorage } from '@/storage';

import { ReferencePhotoPrefetcher } from './ReferencePhotoPrefetcher';
import { ScanLibrary } from './ScanLibrary';
import { ScanQueue } from './ScanQueue';
import { ScanUploader } from './ScanUploader';

export interface ScanStores {
  library: ScanLibrary;
  queue: ScanQueue;
  uploader: ScanUploader;
  prefetcher: ReferencePhotoPrefetcher;
}

export function createScanStores(storage: AccountStorage, media: MediaCache): ScanStores {
  const library = new ScanLibrary(storage, media);
  const queue = new ScanQueue(storage);
  const uploader = new ScanUploader(storage.files, queue, library, media);
  return { library, queue, uploader, prefetcher: new ReferencePhotoPrefetcher(storage, media) };
}
