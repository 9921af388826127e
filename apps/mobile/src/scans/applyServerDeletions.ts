import { z } from 'zod/v3';

import type { ApiClient, Page, Schemas } from '@/api';
import type { AccountStorage } from '@/storage';

import type { ScanLibrary } from './ScanLibrary';

const LAST_APPLIED_KEY = 'lastAppliedScanDeletion';
const LAST_APPLIED_FORMAT = { version: 1, schema: z.string() };

type DeletionPage = Page<Schemas['ScanDeletion']>;

/** Removes the scans that the account has deleted, on any phone, since the previous call. */
export async function applyServerDeletions(
  api: ApiClient,
  storage: AccountStorage,
  library: ScanLibrary,
): Promise<void> {
  const lastAppliedId = await storage.readValue(LAST_APPLIED_KEY, LAST_APPLIED_FORMAT);
  const scanIds: string[] = [];
  let cursor: string | null = null;
  do {
    const page: DeletionPage = (await api.get('/scans/deletions', { params: { cursor } })).data;
    scanIds.push(...page.results.map(({ scanId }) => scanId));
    cursor = page.nextCursor;
  } while (cursor !== null && !scanIds.some((scanId) => scanId === lastAppliedId));

  const [newestId] = scanIds;
  if (newestId === undefined || newestId === lastAppliedId) return;
  await library.removeScans(scanIds);
  await storage.writeValue(LAST_APPLIED_KEY, LAST_APPLIED_FORMAT, newestId);
}
