import { HttpStatusCode } from 'axios';

import type { ApiClient } from '@/api';
import type { Language } from '@/i18n';

import type { Catalog, StoredCatalog } from './catalogStorage';

const DOWNLOAD_TIMEOUT_MS = 60_000;

/** Resolves to null when `stored` is the current catalog of `language`. */
export async function downloadCatalog(
  api: ApiClient,
  language: Language,
  stored: StoredCatalog | null | undefined,
): Promise<StoredCatalog | null> {
  const etag = stored?.catalog.language === language ? stored.etag : null;
  const response = await api.get<Catalog>('/catalog', {
    params: { language },
    headers: etag ? { 'If-None-Match': etag } : {},
    timeout: DOWNLOAD_TIMEOUT_MS,
    validateStatus: (status) =>
      status === HttpStatusCode.Ok || status === HttpStatusCode.NotModified,
  });
  if (response.status === HttpStatusCode.NotModified) return null;
  return {
    etag: response.headers.etag ?? null,
    downloadedAt: Date.parse(response.headers.date ?? '') || Date.now(),
    catalog: response.data,
  };
}
