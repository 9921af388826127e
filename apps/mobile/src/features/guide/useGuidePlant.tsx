import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type Catalog, useCatalog } from '@/catalog';
import { EmptyState, ErrorState } from '@/components';
import { type Plant, PlantPageSkeleton } from '@/plants';

type GuidePlantState =
  | { plant: Plant; catalog: Catalog; fallback?: never }
  | { plant?: never; catalog?: never; fallback: ReactElement };

/** Finds a plant in the catalog, or returns the loading, error or not-found state to show. */
export function useGuidePlant(plantId: string): GuidePlantState {
  const { t } = useTranslation('guide');
  const { catalog, error, isDownloading, retryDownload } = useCatalog();
  const plant = catalog?.plants.find((candidate) => candidate.plantId === plantId);

  if (catalog && plant) return { catalog, plant };
  if (error) return { fallback: <ErrorState error={error} onRetry={retryDownload} /> };
  if (!catalog || isDownloading) return { fallback: <PlantPageSkeleton /> };
  return {
    fallback: (
      <EmptyState illustration="search" title={t('missing.title')} message={t('missing.message')} />
    ),
  };
}
