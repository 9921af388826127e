import NetInfo from '@react-native-community/netinfo';

import type { ConnectivityService } from '../types';

/**
 * Reports the link state only. `isInternetReachable` is wrong in both directions on metered and
 * filtered networks, and its probe spends the user's data, so requests decide reachability.
 */
export function createNetInfoConnectivity(apiUrl: string): ConnectivityService {
  // The default `reachabilityUrl` is a third-party host.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health/live`,
    reachabilityShouldRun: () => false,
  });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
