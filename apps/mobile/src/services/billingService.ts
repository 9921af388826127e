export interface StoreProduct {
  productId: string;
  localizedPrice: string;
}

export interface StoreReceipt {
  store: 'apple' | 'google';
  productId: string;
  receipt: string;
}

export interface BillingService {
  getProducts(): Promise<StoreProduct[]>;
  /** Resolves to null when the user cancels. */
  purchase(productId: string): Promise<StoreReceipt | null>;
  restore(): Promise<StoreReceipt[]>;
  onChange(listener: (receipt: StoreReceipt) => void): () => void;
}
