import { type ApiError, hasErrorCode, type Schemas } from '@/api';
import { type StorePurchase, useServices } from '@/services';
import { useApi, useSession } from '@/session';

export interface SendResult {
  /** The profile after the last accepted purchase. */
  profile: Schemas['Profile'] | null;
  refusal: ApiError | null;
}

/**
 * Returns a function that has the server verify purchases. It rejects when the server neither
 * accepts nor refuses one, which then stays unfinished at the store.
 */
export function useSendPurchases(): (purchases: StorePurchase[]) => Promise<SendResult> {
  const api = useApi();
  const session = useSession();
  const { billing } = useServices();

  return async (purchases) => {
    const result: SendResult = { profile: null, refusal: null };
    for (const purchase of purchases) {
      const body: Schemas['ReceiptRequest'] = { store: billing.store, receipt: purchase.receipt };
      try {
        result.profile = (await api.post<Schemas['Profile']>('/subscriptions/verify', body)).data;
        session.setProfile(result.profile);
      } catch (error) {
        if (!hasErrorCode(error, 'invalid_receipt', 'receipt_in_use')) throw error;
        result.refusal = error;
        // It stays unfinished for its own account, which may sign in on this phone later.
        if (error.code === 'receipt_in_use') continue;
      }
      await billing.finishPurchase(purchase);
    }
    return result;
  };
}
