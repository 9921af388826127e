export type * from './billingService';
export { connectDeviceState, useIsForeground, useIsOnline } from './deviceState';
export { ServicesContext, useServices } from './ServicesContext';
export type * from './types';
export { useRequiredContext } from './useRequiredContext';
export * from './passkeyService';
