import type { Schemas } from '@/api';

import { CATALOG } from '../../dev/server/fixtures/catalog';
import { createResponse } from '../../dev/server/routing';
import type { TestDevice } from './TestDevice';

/** Makes the next catalog download return the sample catalog with `changes`. */
export function serveCatalog(device: TestDevice, changes: Partial<Schemas['Catalog']>): void {
  device.network.interceptNext('GET /catalog', async () => createResponse({ ...CATALOG, ...changes }));
}
