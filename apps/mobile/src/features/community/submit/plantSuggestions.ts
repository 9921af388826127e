import { normalizeText } from '@/i18n';
import type { Plant } from '@/plants';

const MIN_QUERY_LENGTH = 2;
const MAX_SUGGESTION_COUNT = 3;

/** Returns a function from a normalized query to the plants with that name or word prefix. */
export function createPlantSuggester(plants: readonly Plant[]): (query: string) => Plant[] {
  const index = plants.map((plant) => ({
    plant,
    names: [plant.scientificName, plant.commonName, ...Object.values(plant.localNames).flat()]
      .concat(plant.synonyms)
      .map(normalizeText),
  }));
  return (query) => {
    if (query.length < MIN_QUERY_LENGTH) return [];
    const matches = new Set([
      ...index.filter(({ names }) => names.includes(query)),
      ...index.filter(({ names }) => names.some((name) => ` ${name}`.includes(` ${query}`))),
    ]);
    return [...matches].slice(0, MAX_SUGGESTION_COUNT).map(({ plant }) => plant);
  };
}
