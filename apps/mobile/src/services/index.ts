export type * from './billingService';
export {
  connectDeviceState,
  useIsForeground,
  useIsOnline,
  useIsOnlineInForeground,
} from './deviceState';
export { ServicesContext, useServices } from './ServicesContext';
export { startRetryLoop } from './startRetryLoop';
export type * from './types';
export { useRequiredContext } from './useRequiredContext';
export * from './passkeyService';
