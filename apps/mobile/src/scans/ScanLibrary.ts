import { z } from 'zod/v3';
import { createStore } from 'zustand';

import { type ApiClient, hasErrorCode, ignoreNotFound, type Schemas } from '@/api';
import type { MediaCache } from '@/media/MediaCache';
import { type AccountStorage, createSerialExecutor } from '@/storage';

import { ScanFiles } from './ScanFiles';
import { getScanImageKey, type ScanSummary, summarizeScan } from './scanSummary';

const DELETIONS_KEY = 'pendingScanDeletions';
const DELETIONS_FORMAT = { version: 1, schema: z.array(z.string()) };

interface LibraryState {
  isLoaded: boolean;
  /** Newest first. */
  summaries: ScanSummary[];
  /** Scans deleted on this phone that the server still has. */
  pendingDeletionIds: string[];
}

/** The scans of one account on this phone. Every method works offline unless it takes `api`. */
export class ScanLibrary {
  readonly store = createStore<LibraryState>(() => ({
    isLoaded: false,
    summaries: [],
    pendingDeletionIds: [],
  }));

  private readonly files: ScanFiles;
  private readonly runSerially = createSerialExecutor();
  /** Outlives `pendingDeletionIds`, so that a response already in transit restores nothing. */
  private readonly deletedIds = new Set<string>();
  private loading?: Promise<void>;

  constructor(
    private readonly storage: AccountStorage,
    private readonly media: MediaCache,
  ) {
    this.files = new ScanFiles(storage);
  }

  load(): Promise<void> {
    return (this.loading ??= this.readState());
  }

  findSummary(scanId: string): ScanSummary | undefined {
    return this.store.getState().summaries.find((summary) => summary.id === scanId);
  }

  /** Falls back to the server when the record is missing or corrupt. Null means deleted. */
  async getScan(scanId: string, api: ApiClient | null): Promise<Schemas['Scan'] | null> {
    await this.load();
    if (this.deletedIds.has(scanId)) return null;
    const storedScan = await this.files.readRecord(scanId);
    if (storedScan || !api) return storedScan;
    try {
      const { data: scan } = await api.get<Schemas['Scan']>(`/scans/${scanId}`);
      // A full disk must not hide a result that has just arrived.
      await this.saveScans([scan]).catch(() => undefined);
      return scan;
    } catch (error) {
      if (!hasErrorCode(error, 'not_found')) throw error;
      await this.removeScans([scanId]);
      return null;
    }
  }

  saveScans(scans: Schemas['Scan'][]): Promise<void> {
    return this.runUpdate(async ({ summaries }) => {
      const savedScans = scans.filter((scan) => !this.deletedIds.has(scan.id));
      if (savedScans.length === 0) return;
      for (const scan of savedScans) await this.files.writeRecord(scan);
      const savedIds = new Set(savedScans.map((scan) => scan.id));
      const otherSummaries = summaries.filter((summary) => !savedIds.has(summary.id));
      await this.writeSummaries([...savedScans.map(summarizeScan), ...otherSummaries]);
    });
  }

  deleteScan(scanId: string): Promise<void> {
    return this.runUpdate(async ({ summaries, pendingDeletionIds }) => {
      const summary = this.findSummary(scanId);
      if (!summary) return;
      // The files go first, so that a deletion succeeds on a full disk.
      await this.removeFiles(summary);
      if (summary.status !== 'no_plant') await this.writeDeletions([...pendingDeletionIds, scanId]);
      this.deletedIds.add(scanId);
      await this.writeSummaries(summaries.filter(({ id }) => id !== scanId));
    });
  }

  /** Removes from this phone the scans that the server has already deleted. */
  removeScans(scanIds: string[]): Promise<void> {
    return this.runUpdate(async ({ summaries }) => {
      scanIds.forEach((scanId) => this.deletedIds.add(scanId));
      const removedSummaries = summaries.filter(({ id }) => this.deletedIds.has(id));
      if (removedSummaries.length === 0) return;
      for (const summary of removedSummaries) await this.removeFiles(summary);
      await this.writeSummaries(summaries.filter(({ id }) => !this.deletedIds.has(id)));
    });
  }

  async sendDeletions(api: ApiClient): Promise<void> {
    await this.load();
    for (const scanId of this.store.getState().pendingDeletionIds) {
      await api.delete(`/scans/${scanId}`).catch(ignoreNotFound);
      await this.runUpdate(({ pendingDeletionIds }) =>
        this.writeDeletions(pendingDeletionIds.filter((id) => id !== scanId)),
      );
    }
  }

  private async readState(): Promise<void> {
    const pendingDeletionIds =
      (await this.storage.readValue(DELETIONS_KEY, DELETIONS_FORMAT)) ?? [];
    pendingDeletionIds.forEach((scanId) => this.deletedIds.add(scanId));
    const summaries = (await this.files.readIndex()).filter(({ id }) => !this.deletedIds.has(id));
    this.store.setState({ isLoaded: true, summaries: sortByDate(summaries), pendingDeletionIds });
  }

  private async runUpdate(update: (state: LibraryState) => Promise<void>): Promise<void> {
    await this.load();
    await this.runSerially(() => update(this.store.getState()));
  }

  private async removeFiles(summary: ScanSummary): Promise<void> {
    await this.media.removeImage(getScanImageKey(summary));
    await this.files.removeRecord(summary.id);
  }

  private async writeSummaries(summaries: ScanSummary[]): Promise<void> {
    await this.files.writeIndex(sortByDate(summaries));
    this.store.setState({ summaries });
  }

  private async writeDeletions(pendingDeletionIds: string[]): Promise<void> {
    await this.storage.writeValue(DELETIONS_KEY, DELETIONS_FORMAT, pendingDeletionIds);
    this.store.setState({ pendingDeletionIds });
  }
}

/** Sorts in place, newest first. */
function sortByDate(summaries: ScanSummary[]): ScanSummary[] {
  return summaries.sort((first, second) => second.createdAt - first.createdAt);
}
