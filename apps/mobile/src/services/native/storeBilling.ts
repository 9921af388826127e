import { Platform } from 'react-native';

import type { NativePurchase, StoreBillingModule } from '../../../modules/store-billing';
import type { BillingService } from '../billingService';

export function createStoreBilling(nativeModule: StoreBillingModule): BillingService {
  const store = Platform.OS === 'ios' ? 'apple' : 'google';

  async function listPaidPurchases(): Promise<NativePurchase[]> {
    return (await nativeModule.listPurchases()).filter((purchase) => !purchase.isPending);
  }

  return {
    store,
    getProducts: (productIds) => nativeModule.getProducts(productIds),

    async purchase(productId, accountToken) {
      // Play refuses a product that is owned, and bills a second one unless it replaces the first.
      const ownedPurchases = store === 'google' ? await nativeModule.listPurchases() : [];
      const samePurchase = ownedPurchases.find((purchase) => purchase.productId === productId);
      const replacedId = ownedPurchases.find((purchase) => !purchase.isPending)?.id ?? null;
      const { isCancelled, purchases } = samePurchase
        ? { isCancelled: false, purchases: [samePurchase] }
        : await nativeModule.purchase(productId, accountToken, replacedId);
      if (isCancelled) return { status: 'cancelled' };
      const purchase = purchases.find(({ isPending }) => !isPending);
      return purchase ? { status: 'purchased', purchase } : { status: 'pending' };
    },

    async restore() {
      await nativeModule.syncPurchases?.();
      return listPaidPurchases();
    },

    async listUnfinishedPurchases() {
      return (await listPaidPurchases()).filter((purchase) => !purchase.isFinished);
    },

    finishPurchase: async ({ id }) => nativeModule.finishPurchase?.(id),

    onChange(listener) {
      const subscription = nativeModule.addListener('onPurchasesChanged', listener);
      return () => subscription.remove();
    },
  };
}
