import type { Schemas } from '@/api';

import { CATALOG } from '../fixtures/catalog';
import { createResponse, type Routes } from '../routing';

export const catalogRoutes: Routes = {
  'GET /catalog': ({ account, query, headers }) => {
    const language = query.language ?? account.profile.language;
    const etag = `"${CATALOG.version}-${language}"`;
    if (headers['if-none-match'] === etag) return { status: 304 };
    const response = createResponse({ ...CATALOG, language } as Schemas['Catalog']);
    return { ...response, headers: { ...response.headers, etag } };
  },
};
