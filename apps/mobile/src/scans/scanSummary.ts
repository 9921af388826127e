import { z } from 'zod/v3';

import { getMediaPath, type Schemas } from '@/api';
import { normalizeText } from '@/i18n';

export const scanSummarySchema = z.object({
  id: z.string(),
  status: z.enum(['identified', 'uncertain', 'no_plant']),
  imageKey: z.string().nullable(),
  createdAt: z.number(),
  confidence: z.number(),
  commonName: z.string().nullable(),
  scientificName: z.string().nullable(),
  candidateNames: z.array(z.string()),
  danger: z.enum(['poisonous', 'possibly_poisonous']).nullable(),
  /** Every name of the plant, normalized once so that a search only compares strings. */
  searchText: z.string(),
});

/** What a Library row shows and searches. `createdAt` is in epoch milliseconds. */
export type ScanSummary = z.infer<typeof scanSummarySchema>;

type ScanPhoto = Pick<ScanSummary, 'id' | 'imageKey'>;

/** The server keeps no photo of a `no_plant` scan, so the phone stores it under the scan's id. */
export function getScanImageKey(scan: ScanPhoto): string {
  return scan.imageKey ?? scan.id;
}

export function getScanPhotoPath(scan: ScanPhoto, size?: 'thumbnail'): string {
  return getMediaPath(getScanImageKey(scan), size);
}

function getDanger({ result, poisonWarnings }: Schemas['Scan']): ScanSummary['danger'] {
  if (result?.toxicity === 'poisonous') return 'poisonous';
  return poisonWarnings.length > 0 ? 'possibly_poisonous' : null;
}

export function summarizeScan(scan: Schemas['Scan']): ScanSummary {
  const { result } = scan;
  const candidates = scan.status === 'uncertain' ? scan.candidates : [];
  const names = result
    ? [
        result.commonName,
        result.scientificName,
        ...result.synonyms,
        ...Object.values(result.localNames).flat(),
      ]
    : candidates.flatMap((candidate) => [candidate.commonName, candidate.name]);
  return {
    id: scan.id,
    status: scan.status,
    imageKey: scan.imageKey,
    createdAt: Date.parse(scan.createdAt),
    confidence: scan.confidence,
    commonName: result?.commonName ?? null,
    scientificName: result?.scientificName ?? null,
    candidateNames: candidates.map((candidate) => candidate.commonName),
    danger: getDanger(scan),
    searchText: [...new Set(normalizeText(names.join(' ')).split(' '))].join(' '),
  };
}

/** Returns the summaries whose names contain every word of `query`, in their original order. */
export function searchSummaries(summaries: ScanSummary[], query: string): ScanSummary[] {
  const words = normalizeText(query).split(' ');
  return summaries.filter(({ searchText }) => words.every((word) => searchText.includes(word)));
}
