import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Schemas } from '@/api';
import { type StoreProduct, useServices } from '@/services';
import { useApi } from '@/session';

export type PlanOffer = Schemas['PlanOffer'];

export function usePlanOffers(): UseQueryResult<PlanOffer[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['planOffers'],
    queryFn: async () => (await api.get<PlanOffer[]>('/plans')).data,
  });
}

export function useStoreProducts(offers: PlanOffer[]): UseQueryResult<StoreProduct[]> {
  const { billing } = useServices();
  const productIds = offers.flatMap((offer) => offer.productId ?? []);
  return useQuery({
    queryKey: ['storeProducts', productIds],
    queryFn: () => billing.getProducts(productIds),
  });
}
