import { z } from 'zod/v3';

import type { Schemas } from '@/api';
import { type Language, LANGUAGES } from '@/i18n';
import { type AccountStorage, createShapeSchema } from '@/storage';

export type Catalog = Schemas['Catalog'];

export interface StoredCatalog {
  etag: string | null;
  /** Milliseconds since the epoch, by the server's clock when the response states it. */
  downloadedAt: number;
  catalog: Catalog;
}

const catalogShape = z.object({
  language: z.enum(LANGUAGES),
  plants: z.array(z.object({ plantId: z.string(), toxicity: z.string(), safety: z.string() })),
  conditions: z.array(z.unknown()),
  drugClasses: z.array(z.unknown()),
});

const CATALOG_FORMAT = {
  version: 1,
  schema: z.object({
    etag: z.string().nullable(),
    downloadedAt: z.number(),
    catalog: createShapeSchema<Catalog>(catalogShape),
  }),
};

function getFileName(language: Language): string {
  return `catalog/${language}.json`;
}

/** Falls back to another stored language, so that switching language offline keeps the guide. */
export async function readCatalog(
  storage: AccountStorage,
  language: Language,
): Promise<StoredCatalog | null> {
  for (const candidate of new Set([language, ...LANGUAGES])) {
    const stored = await storage.readFile(getFileName(candidate), CATALOG_FORMAT);
    if (stored) return stored;
  }
  return null;
}

export function writeCatalog(
  storage: AccountStorage,
  { etag, downloadedAt, catalog }: StoredCatalog,
): Promise<void> {
  return storage.writeFile(getFileName(catalog.language), CATALOG_FORMAT, {
    etag,
    downloadedAt,
    catalog,
  });
}
