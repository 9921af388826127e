import type { Schemas } from '@/api';

/** The poisonous candidates, other than an identified plant that has its own danger banner. */
export function listPoisonWarnings(scan: Schemas['Scan']): Schemas['Candidate'][] {
  return scan.poisonWarnings.filter(({ name }) => name !== scan.result?.scientificName);
}

export function formatCandidateNames(candidates: readonly Schemas['Candidate'][]): string {
  return candidates
    .map(({ commonName, name }) =>
      commonName && commonName !== name ? `${commonName} (${name})` : name,
    )
    .join(', ');
}
