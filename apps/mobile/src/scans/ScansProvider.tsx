import { createContext, type ReactElement, type ReactNode, useEffect, useMemo } from 'react';

import { type MediaCache, useMediaCache } from '@/media';
import { useRequiredContext } from '@/services';
import { useAccount } from '@/session';
import type { AccountStorage } from '@/storage';

import { ReferencePhotoPrefetcher } from './ReferencePhotoPrefetcher';
import { ScanLibrary } from './ScanLibrary';
import { ScanQueue } from './ScanQueue';
import { ScanUploader } from './ScanUploader';

interface ScanStores {
  library: ScanLibrary;
  queue: ScanQueue;
  uploader: ScanUploader;
  prefetcher: ReferencePhotoPrefetcher;
}

const ScansContext = createContext<ScanStores | null>(null);

function createScanStores(storage: AccountStorage, media: MediaCache): ScanStores {
  const library = new ScanLibrary(storage, media);
  const queue = new ScanQueue(storage);
  const uploader = new ScanUploader(storage.files, queue, library, media);
  return { library, queue, uploader, prefetcher: new ReferencePhotoPrefetcher(storage, media) };
}

export function ScansProvider({ children }: { children: ReactNode }): ReactElement {
  const { storage } = useAccount();
  const media = useMediaCache();
  const stores = useMemo(() => createScanStores(storage, media), [storage, media]);

  useEffect(() => {
    void stores.queue.load();
    void stores.library.load();
  }, [stores]);

  return <ScansContext value={stores}>{children}</ScansContext>;
}

export function useScanStores(): ScanStores {
  return useRequiredContext(ScansContext, 'ScansContext');
}
