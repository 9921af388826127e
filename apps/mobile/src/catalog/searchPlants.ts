import { distance } from 'fastest-levenshtein';

import { normalizeText, sortByText } from '@/i18n';
import type { Plant } from '@/plants';

/** From the best match to the worst. */
const MATCH_KINDS = ['exact', 'prefix', 'partial', 'typo'] as const;
const MIN_LENGTH_FOR_ONE_TYPO = 4;
const MIN_LENGTH_FOR_TWO_TYPOS = 9;

type MatchKind = (typeof MATCH_KINDS)[number];

interface SearchTerm {
  words: string[];
  /** The words joined, so that "lemon grass" equals "lemongrass". */
  letters: string;
}

export interface IndexedPlant {
  plant: Plant;
  names: (SearchTerm & { name: string })[];
}

export interface PlantMatch {
  plant: Plant;
  /** Both are absent when the query is empty. */
  matchedName?: string;
  kind?: MatchKind;
}

function parseTerm(text: string): SearchTerm {
  const words = normalizeText(text).split(' ');
  return { words, letters: words.join('') };
}

/** False when the catalog has no name in its language and displays the scientific name. */
function hasLocalDisplayName({ commonName, scientificName, localNames }: Plant): boolean {
  const names = Object.values(localNames).flat();
  return (
    commonName !== scientificName ||
    names.some((name) => name.toLowerCase() === commonName.toLowerCase())
  );
}

/** Orders the plants alphabetically, those with a local name first, and normalizes each name. */
export function buildSearchIndex(plants: readonly Plant[]): IndexedPlant[] {
  const sortedPlants = sortByText(plants, (plant) => plant.commonName);
  return [
    ...sortedPlants.filter(hasLocalDisplayName),
    ...sortedPlants.filter((plant) => !hasLocalDisplayName(plant)),
  ].map((plant) => ({
    plant,
    names: [
      plant.commonName,
      plant.scientificName,
      ...Object.values(plant.localNames).flat(),
      ...plant.synonyms,
    ].map((name) => ({ name, ...parseTerm(name) })),
  }));
}

/** Returns the best matches first. Typos are tolerated only when no name contains the query. */
export function searchPlants(index: readonly IndexedPlant[], query: string): PlantMatch[] {
  const term = parseTerm(query);
  if (!term.letters) return index.map(({ plant }) => ({ plant }));

  const matches = new Map<Plant, PlantMatch>();
  for (const kind of MATCH_KINDS) {
    if (kind === 'typo' && matches.size > 0) break;
    for (const { plant, names } of index) {
      const match = matches.has(plant)
        ? undefined
        : names.find((name) => MATCHERS[kind](name, term));
      if (match) matches.set(plant, { plant, matchedName: match.name, kind });
    }
  }
  return [...matches.values()];
}

const MATCHERS: Record<MatchKind, (name: SearchTerm, query: SearchTerm) => boolean> = {
  exact: (name, query) => name.letters === query.letters,
  prefix: (name, query) => name.letters.startsWith(query.letters),
  partial: (name, query) => query.words.every((word) => name.letters.includes(word)),
  typo: (name, query) =>
    [name.letters, ...name.words].some((text) => isTypoOf(query.letters, text)),
};

function isTypoOf(query: string, text: string): boolean {
  if (query.length < MIN_LENGTH_FOR_ONE_TYPO) return false;
  const maxDistance = query.length >= MIN_LENGTH_FOR_TWO_TYPOS ? 2 : 1;
  if (Math.abs(query.length - text.length) > maxDistance) return false;
  return distance(query, text) <= maxDistance || isTransposition(query, text);
}

/** Levenshtein distance counts two swapped neighbours as two edits, but it is one typo. */
function isTransposition(query: string, text: string): boolean {
  const index = [...query].findIndex((letter, position) => letter !== text[position]);
  const swapped =
    query.slice(0, index) + query.charAt(index + 1) + query.charAt(index) + query.slice(index + 2);
  return swapped === text;
}
