import type { Schemas } from '@/api';

export type Store = Schemas['Subscription']['store'];

export interface StoreProduct {
  productId: string;
  localizedPrice: string;
}

export interface StorePurchase {
  id: string;
  productId: string;
  /** The value that `POST /subscriptions/verify` takes. */
  receipt: string;
}

export type PurchaseResult =
  { status: 'purchased'; purchase: StorePurchase } | { status: 'cancelled' | 'pending' };

/** The phone's store. Every method rejects when the store fails. */
export interface BillingService {
  readonly store: Store;
  getProducts(productIds: string[]): Promise<StoreProduct[]>;
  /** `accountToken` is the profile id, which the store attaches to the purchase. */
  purchase(productId: string, accountToken: string): Promise<PurchaseResult>;
  /** Returns the store account's current purchases. It may ask the user to sign in. */
  restore(): Promise<StorePurchase[]>;
  /** Returns the paid purchases that the server has not confirmed. The store keeps this list. */
  listUnfinishedPurchases(): Promise<StorePurchase[]>;
  finishPurchase(purchase: StorePurchase): Promise<void>;
  /** Calls `listener` for a renewal or a completed pending payment. Returns the unsubscribe call. */
  onChange(listener: () => void): () => void;
}
