import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import type { ApiError, Schemas } from '@/api';
import { type StorePurchase, useServices } from '@/services';
import { useProfile } from '@/session';

import { PURCHASE_SYNC_QUERY_KEY } from './usePurchaseSync';
import { useSendPurchases } from './useSendPurchases';

export type CheckoutRequest = { type: 'purchase'; productId: string } | { type: 'restore' };

export type CheckoutOutcome =
  | { status: 'activated'; plan: Schemas['PlanState']['plan'] }
  | { status: 'refused'; error: ApiError }
  | { status: 'cancelled' | 'pending' | 'unconfirmed' | 'scheduled' | 'nothingToRestore' };

/** Buys or restores a plan. The mutation's error is the store's, or the server's in a restore. */
export function useCheckout(): UseMutationResult<CheckoutOutcome, Error, CheckoutRequest> {
  const { billing } = useServices();
  const queryClient = useQueryClient();
  const profileId = useProfile().id;
  const sendPurchases = useSendPurchases();

  async function confirmPurchases(purchases: StorePurchase[]): Promise<CheckoutOutcome> {
    const { profile, refusal } = await sendPurchases(purchases);
    if (profile) return { status: 'activated', plan: profile.planState.plan };
    return refusal ? { status: 'refused', error: refusal } : { status: 'nothingToRestore' };
  }

  async function purchaseProduct(productId: string): Promise<CheckoutOutcome> {
    const result = await billing.purchase(productId, profileId);
    if (result.status !== 'purchased') return result;
    try {
      const outcome = await confirmPurchases([result.purchase]);
      // The App Store starts a smaller plan at the next renewal, and returns the current purchase.
      const isScheduled = outcome.status === 'activated' && result.purchase.productId !== productId;
      return isScheduled ? { status: 'scheduled' } : outcome;
    } catch {
      // The user has paid. `usePurchaseSync` repeats the request until the server answers.
      void queryClient.invalidateQueries({ queryKey: PURCHASE_SYNC_QUERY_KEY });
      return { status: 'unconfirmed' };
    }
  }

  return useMutation({
    mutationFn: async (request) =>
      request.type === 'purchase'
        ? purchaseProduct(request.productId)
        : confirmPurchases(await billing.restore()),
  });
}
