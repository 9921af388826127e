import { Platform } from 'react-native';

import type { NativePurchase, StoreBillingModule } from '../../../modules/store-billing';
import { createStoreBilling } from './storeBilling';

function createPurchase(fields: Partial<NativePurchase> = {}): NativePurchase {
  const defaults = { id: 'owned', productId: 'small', isPending: false, isFinished: true };
  return { ...defaults, receipt: 'receipt', ...fields };
}

function createBilling(platform: 'ios' | 'android', ownedPurchases: NativePurchase[] = []) {
  jest.replaceProperty(Platform, 'OS', platform);
  const nativeModule = {
    getProducts: jest.fn(),
    purchase: jest.fn().mockResolvedValue({ isCancelled: true, purchases: [] }),
    listPurchases: async () => ownedPurchases,
    addListener: jest.fn(),
    ...(platform === 'ios' && { syncPurchases: jest.fn(), finishPurchase: jest.fn() }),
  } satisfies StoreBillingModule;
  return { nativeModule, billing: createStoreBilling(nativeModule) };
}

it.each([
  ['purchased', { isCancelled: false, purchases: [createPurchase()] }],
  ['cancelled', { isCancelled: true, purchases: [] }],
  ['pending', { isCancelled: false, purchases: [] }],
  ['pending', { isCancelled: false, purchases: [createPurchase({ isPending: true })] }],
])('reports a purchase as %s', async (status, nativeResult) => {
  const { billing, nativeModule } = createBilling('android');
  nativeModule.purchase.mockResolvedValue(nativeResult);
  expect(await billing.purchase('small', 'profile')).toMatchObject({ status });
});

it.each([
  ['android', 'owned'],
  ['ios', null],
] as const)('on %s, a change of plan replaces purchase %s', async (platform, replacedId) => {
  const { billing, nativeModule } = createBilling(platform, [createPurchase()]);
  await billing.purchase('large', 'profile');
  expect(nativeModule.purchase).toHaveBeenCalledWith('large', 'profile', replacedId);
});

it('returns a Play product that is already owned instead of buying it again', async () => {
  const { billing } = createBilling('android', [createPurchase()]);
  expect(await billing.purchase('small', 'profile')).toMatchObject({ purchase: { id: 'owned' } });
});

it('lists as unfinished only what is paid and unconfirmed', async () => {
  const { billing } = createBilling('android', [
    createPurchase(),
    createPurchase({ id: 'pending', isPending: true, isFinished: false }),
    createPurchase({ id: 'paid', isFinished: false }),
  ]);
  expect(await billing.listUnfinishedPurchases()).toMatchObject([{ id: 'paid' }]);
});

it.each(['ios', 'android'] as const)('restores finished purchases on %s', async (platform) => {
  const { billing } = createBilling(platform, [createPurchase()]);
  expect(await billing.restore()).toMatchObject([{ id: 'owned' }]);
});

it('asks for an App Store sign-in only in a restore', async () => {
  const { billing, nativeModule } = createBilling('ios');
  await billing.listUnfinishedPurchases();
  await billing.restore();
  expect(nativeModule.syncPurchases).toHaveBeenCalledTimes(1);
});

it('finishes a StoreKit transaction by its id', async () => {
  const { billing, nativeModule } = createBilling('ios');
  await billing.finishPurchase(createPurchase());
  expect(nativeModule.finishPurchase).toHaveBeenCalledWith('owned');
});
