import { z } from 'zod/v3';

import { type ApiClient, hasErrorCode, type Page, type Schemas } from '@/api';
import type { AccountStorage } from '@/storage';

import type { ScanLibrary } from './ScanLibrary';

const PROGRESS_KEY = 'scanRestoreProgress';

const progressSchema = z.object({
  /** The next page of an interrupted pass. */
  cursor: z.string().nullable(),
  /** The sign-in during which a pass last finished. */
  completedSessionId: z.string().nullable(),
});

const PROGRESS_FORMAT = { version: 1, schema: progressSchema };

interface RestoreOptions {
  api: ApiClient;
  storage: AccountStorage;
  library: ScanLibrary;
  sessionId: string;
  /** False skips the request when a pass has finished during this sign-in. */
  isForced: boolean;
}

/**
 * Copies the account's scans from the server, newest first and without photos. The first pass
 * reads every page; a later pass stops at a page that ends with a scan that the phone has.
 */
export async function restoreScans(options: RestoreOptions): Promise<void> {
  const { api, storage, library, sessionId, isForced } = options;
  const progress = await storage.readValue(PROGRESS_KEY, PROGRESS_FORMAT);
  const completedSessionId = progress?.completedSessionId ?? null;
  let cursor = progress?.cursor ?? null;
  if (completedSessionId === sessionId && cursor === null && !isForced) return;

  await library.load();
  do {
    const page = await fetchPage(api, cursor);
    const newScans = page.results.filter((scan) => !library.findSummary(scan.id));
    await library.saveScans(newScans);
    const isUpToDate = completedSessionId !== null && newScans.at(-1) !== page.results.at(-1);
    cursor = isUpToDate ? null : page.nextCursor;
    await storage.writeValue(PROGRESS_KEY, PROGRESS_FORMAT, {
      cursor,
      completedSessionId: cursor === null ? sessionId : completedSessionId,
    });
  } while (cursor !== null);
}

async function fetchPage(api: ApiClient, cursor: string | null): Promise<Page<Schemas['Scan']>> {
  try {
    return (await api.get<Page<Schemas['Scan']>>('/scans', { params: { cursor } })).data;
  } catch (error) {
    // A stored cursor can outlive the server version that issued it.
    if (cursor === null || !hasErrorCode(error, 'not_found', 'validation_failed')) throw error;
    return fetchPage(api, null);
  }
}
