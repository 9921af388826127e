import type { Schemas } from '@/api';

import { CATALOG } from '../../dev/server/fixtures/catalog';
import { createResponse } from '../../dev/server/routing';
import type { TestDevice } from './TestDevice';

/** The next download returns the sample catalog with `changes`; later ones get 304. */
export function serveCatalog(device: TestDevice, changes: Partial<Schemas['Catalog']>): void {
  device.network.interceptNext('GET /catalog', async () => {
    const response = createResponse({ ...CATALOG, ...changes });
    return { ...response, headers: { ...response.headers, etag: `"${CATALOG.version}-en"` } };
  });
}
