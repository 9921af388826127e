import { z } from 'zod/v3';

import type { Schemas } from '@/api';
import { type AccountStorage, createShapeSchema, parseStored, serializeStored } from '@/storage';

import { type ScanSummary, scanSummarySchema, summarizeScan } from './scanSummary';

const RECORD_DIRECTORY = 'scans/records';
const INDEX_FILE = 'scans/index.jsonl';

const candidatesShape = z.array(z.object({ name: z.string(), referencePhotos: z.array(z.any()) }));

const scanShape = z.object({
  id: z.string(),
  status: scanSummarySchema.shape.status,
  createdAt: z.string(),
  candidates: candidatesShape,
  poisonWarnings: candidatesShape,
  result: z
    .object({
      scientificName: z.string(),
      toxicity: z.string(),
      safety: z.string(),
      synonyms: z.array(z.string()),
      localNames: z.record(z.string(), z.array(z.string())),
    })
    .nullable(),
});

const RECORD_FORMAT = { version: 1, schema: createShapeSchema<Schemas['Scan']>(scanShape) };
const SUMMARY_FORMAT = { version: 1, schema: scanSummarySchema };

const getRecordName = (scanId: string) => `${RECORD_DIRECTORY}/${scanId}.json`;

/**
 * One file per scan, plus an index with one line per scan. The records are the authority: the
 * index only saves opening each of them, and what it loses is rebuilt from them.
 */
export class ScanFiles {
  constructor(private readonly storage: AccountStorage) {}

  readRecord(scanId: string): Promise<Schemas['Scan'] | null> {
    return this.storage.readFile(getRecordName(scanId), RECORD_FORMAT);
  }

  writeRecord(scan: Schemas['Scan']): Promise<void> {
    return this.storage.writeFile(getRecordName(scan.id), RECORD_FORMAT, scan);
  }

  removeRecord(scanId: string): Promise<void> {
    return this.storage.files.removeFile(getRecordName(scanId));
  }

  async readIndex(): Promise<ScanSummary[]> {
    const text = await this.storage.files.readText(INDEX_FILE).catch(() => null);
    const lines = (text ?? '').split('\n');
    const summaries = lines.flatMap((line) => parseStored(SUMMARY_FORMAT, line) ?? []);
    return summaries.length === lines.length ? summaries : this.rebuildIndex(summaries);
  }

  writeIndex(summaries: ScanSummary[]): Promise<void> {
    const lines = summaries.map((summary) => serializeStored(SUMMARY_FORMAT, summary));
    return this.storage.files.writeFile(INDEX_FILE, lines.join('\n'));
  }

  private async rebuildIndex(intactSummaries: ScanSummary[]): Promise<ScanSummary[]> {
    const summaries = [...intactSummaries];
    const intactIds = new Set(summaries.map((summary) => summary.id));
    for (const fileName of await this.storage.files.listFileNames(RECORD_DIRECTORY)) {
      const scanId = fileName.replace(/\.json$/, '');
      const scan = intactIds.has(scanId) ? null : await this.readRecord(scanId);
      if (scan) summaries.push(summarizeScan(scan));
    }
    // On a full disk the next launch rebuilds the index again.
    if (summaries.length > 0) await this.writeIndex(summaries).catch(() => undefined);
    return summaries;
  }
}
