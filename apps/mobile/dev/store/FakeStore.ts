import { randomUUID } from 'expo-crypto';

import type {
  BillingService,
  KeyValueStorage,
  PurchaseResult,
  StoreProduct,
  StorePurchase,
} from '@/services';

import { PLAN_OFFERS } from '../server/fixtures/plans';

export type FakeOutcome = 'success' | 'cancel' | 'failure' | 'pending';

type FakePurchase = StorePurchase & { isFinished: boolean };

const STORAGE_KEY = 'dev/fakeStore';
const PRICES = {
  [`${PLAN_OFFERS.practitioner.productId}`]: '$4.99',
  [`${PLAN_OFFERS.institution.productId}`]: '$29.99',
};

/** A store account with one subscription. The server's `dev/fake_store.py` reads its receipts. */
export class FakeStore implements BillingService {
  readonly store = 'apple';
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly storage: KeyValueStorage,
    public chooseOutcome: (productId: string) => Promise<FakeOutcome>,
  ) {}

  async getProducts(productIds: string[]): Promise<StoreProduct[]> {
    return productIds.map((productId) => ({ productId, localizedPrice: PRICES[productId] ?? '' }));
  }

  async purchase(productId: string, accountToken: string): Promise<PurchaseResult> {
    const outcome = await this.chooseOutcome(productId);
    if (outcome === 'failure') throw new Error(`The fake store declined productId ${productId}.`);
    if (outcome === 'cancel') return { status: 'cancelled' };
    if (outcome === 'pending') return { status: 'pending' };
    return { status: 'purchased', purchase: await this.chargeProduct(productId, accountToken) };
  }

  /** Completes a payment outside the purchase flow, as a pending payment or a renewal does. */
  async completePayment(productId: string, accountToken: string): Promise<void> {
    await this.chargeProduct(productId, accountToken);
    this.listeners.forEach((listener) => listener());
  }

  async restore(): Promise<FakePurchase[]> {
    const text = await this.storage.getItem(STORAGE_KEY);
    return text ? [JSON.parse(text)] : [];
  }

  async listUnfinishedPurchases(): Promise<StorePurchase[]> {
    return (await this.restore()).filter((purchase) => !purchase.isFinished);
  }

  finishPurchase(purchase: StorePurchase): Promise<void> {
    return this.savePurchase({ ...purchase, isFinished: true });
  }

  onChange(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  private async chargeProduct(productId: string, accountToken: string): Promise<StorePurchase> {
    const id = (await this.restore())[0]?.id ?? randomUUID();
    const receipt = ['fake', id, productId, accountToken, Date.now()].join('_');
    await this.savePurchase({ id, productId, receipt, isFinished: false });
    return { id, productId, receipt };
  }

  private savePurchase(purchase: FakePurchase): Promise<void> {
    return this.storage.setItem(STORAGE_KEY, JSON.stringify(purchase));
  }
}
