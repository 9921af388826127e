import type { Schemas } from '@/api';
import { normalizeText } from '@/i18n';

export type Term = Schemas['Term'];

/** Returns the terms whose label or synonyms have a word that starts with `query`. */
export function filterTerms(terms: readonly Term[], query: string): Term[] {
  const prefix = ` ${normalizeText(query)}`;
  return terms.filter(({ label, synonyms }) =>
    [label, ...synonyms].some((text) => ` ${normalizeText(text)}`.includes(prefix)),
  );
}
