import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { ConnectivityService } from './types';

/** Makes TanStack Query's managers the app's single source of network and foreground state. */
export function connectDeviceState(connectivity: ConnectivityService): void {
  onlineManager.setEventListener((setOnline) => connectivity.subscribe(setOnline));
  focusManager.setEventListener((setFocused) => {
    // iOS reports 'inactive' under a system dialog, where the app is still visible.
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state !== 'background'),
    );
    return () => subscription.remove();
  });
}

/** A hint for the interface: a request can still fail when true and succeed when false. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

export function useIsForeground(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}

/** True while work that the user did not start, such as a retry, may use the network. */
export function useIsOnlineInForeground(): boolean {
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  return isOnline && isForeground;
}
