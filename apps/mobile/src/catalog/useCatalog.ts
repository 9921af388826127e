import { useQuery, useQueryClient } from '@tanstack/react-query';

import { ApiError } from '@/api';
import { useLanguage } from '@/i18n';
import { useAccount, useApi, useIsSignedIn } from '@/session';

import { type Catalog, readCatalog, type StoredCatalog, writeCatalog } from './catalogStorage';
import { downloadCatalog } from './downloadCatalog';

const REVALIDATION_INTERVAL_MS = 60 * 60 * 1000;

type CachedCatalog = StoredCatalog & { isUnsaved?: boolean };

export interface CatalogState {
  /** In another language while the active one has not been downloaded. */
  catalog: Catalog | undefined;
  downloadedAt: number | undefined;
  /** Why the last download failed, or why none can start. */
  error: Error | null;
  isDownloading: boolean;
  retryDownload?: () => void;
}

/** Returns the catalog on the phone at once, and revalidates it in the background. */
export function useCatalog(): CatalogState {
  const queryClient = useQueryClient();
  const api = useApi();
  const isSignedIn = useIsSignedIn();
  const language = useLanguage();
  const { storage } = useAccount();

  const storedKey = ['catalog', language, 'stored'];
  const stored = useQuery({
    queryKey: storedKey,
    queryFn: () => readCatalog(storage, language),
    staleTime: Infinity,
  });

  const download = useQuery({
    queryKey: ['catalog', language, 'download'],
    enabled: isSignedIn && !stored.isPending,
    staleTime: REVALIDATION_INTERVAL_MS,
    queryFn: async () => {
      const cached = queryClient.getQueryData<CachedCatalog | null>(storedKey);
      const update = await downloadCatalog(api, language, cached);
      // After a failed write, the next attempt repeats the write without downloading again.
      const unsaved = update ?? (cached?.isUnsaved ? cached : null);
      if (!unsaved) return null;
      queryClient.setQueryData<CachedCatalog>(storedKey, { ...unsaved, isUnsaved: true });
      await writeCatalog(storage, unsaved);
      queryClient.setQueryData<CachedCatalog>(storedKey, { ...unsaved, isUnsaved: false });
      return null;
    },
  });

  const { catalog, downloadedAt } = stored.data ?? {};
  if (!isSignedIn) {
    const error = catalog || stored.isPending ? null : new ApiError('not_authenticated');
    return { catalog, downloadedAt, error, isDownloading: false };
  }
  return {
    catalog,
    downloadedAt,
    error: download.error,
    isDownloading: download.isFetching,
    retryDownload: () => void download.refetch(),
  };
}
