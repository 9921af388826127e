export { PlansScreen } from './PlansScreen';
export type { ReachedLimit } from './ReachedLimitNotice';
export { usePurchaseSync } from './usePurchaseSync';
