import { useQuery } from '@tanstack/react-query';

import { useCatalog } from '@/catalog';
import { useMediaCache } from '@/media';

import { useScanSummaries } from './libraryHooks';
import { getScanImageKey } from './scanSummary';

/** Bounds the images that are neither a result's photo nor a reference photo, once per launch. */
export function useImageEviction(): void {
  const media = useMediaCache();
  const summaries = useScanSummaries();
  const { catalog } = useCatalog();

  useQuery({
    queryKey: ['imageEviction'],
    enabled: summaries !== null && catalog !== undefined,
    staleTime: Infinity,
    async queryFn() {
      const photos = catalog?.plants.flatMap((plant) => plant.referencePhotos) ?? [];
      const scanKeys = summaries?.map(getScanImageKey) ?? [];
      await media.evictImages(new Set([...scanKeys, ...photos.map((photo) => photo.imageKey)]));
      return null;
    },
  });
}
