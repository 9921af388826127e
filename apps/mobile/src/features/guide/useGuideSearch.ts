import { useDeferredValue, useMemo } from 'react';

import { buildSearchIndex, type Catalog, type PlantMatch, searchPlants } from '@/catalog';
import { sortByText } from '@/i18n';
import type { Plant } from '@/plants';

import { filterTerms, type Term } from './filterTerms';
import type { GuideFilter } from './GuideFilters';

const MIN_SUGGESTION_QUERY_LENGTH = 3;
const MAX_SUGGESTION_COUNT = 3;

interface GuideSearch {
  /** Before `filter` is applied. */
  matches: PlantMatch[];
  visibleMatches: PlantMatch[];
  /** The complaints for which some plant may be offered. */
  complaints: Term[];
  suggestedComplaints: Term[];
}

function passesFilter(plant: Plant, filter: GuideFilter): boolean {
  switch (filter.kind) {
    case 'all':
      return true;
    case 'identifiable':
      return plant.isIdentifiable;
    case 'poisonous':
      return plant.toxicity === 'poisonous';
    case 'complaint':
      return plant.conditionIds.includes(filter.complaintId);
  }
}

export function useGuideSearch(catalog: Catalog, query: string, filter: GuideFilter): GuideSearch {
  const deferredQuery = useDeferredValue(query).trim();
  const index = useMemo(() => buildSearchIndex(catalog.plants), [catalog]);
  const matches = useMemo(() => searchPlants(index, deferredQuery), [index, deferredQuery]);

  const complaints = useMemo(() => {
    const offeredIds = new Set(catalog.plants.flatMap((plant) => plant.conditionIds));
    return sortByText(
      catalog.conditions.filter(({ id }) => offeredIds.has(id)),
      ({ label }) => label,
    );
  }, [catalog]);

  const suggestedComplaints = useMemo(
    () =>
      deferredQuery.length < MIN_SUGGESTION_QUERY_LENGTH
        ? []
        : filterTerms(complaints, deferredQuery).slice(0, MAX_SUGGESTION_COUNT),
    [complaints, deferredQuery],
  );

  const visibleMatches = matches.filter(({ plant }) => passesFilter(plant, filter));
  return { matches, visibleMatches, complaints, suggestedComplaints };
}
