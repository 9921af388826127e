export { GraceNotice } from './GraceNotice';
export { ManageSubscriptionButton } from './ManageSubscriptionButton';
export { STORE_NAMES } from './stores';
export { usePlanTerm } from './usePlanTerm';
