import { createContext, type ReactElement, type ReactNode, useEffect, useMemo } from 'react';

import { useMediaCache } from '@/media';
import { useRequiredContext } from '@/services';
import { useAccount } from '@/session';

import { createScanStores, type ScanStores } from './createScanStores';

const ScansContext = createContext<ScanStores | null>(null);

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
