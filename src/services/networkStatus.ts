import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { Unsubscribe } from './emitter';

export interface NetworkStatus {
  /** Calls `listener` with the current state, then on every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export function createNetworkStatus(): NetworkStatus {
  // NetInfo's reachability probe contacts a Google host on iOS. This must precede any other call.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // iOS reports no network change while the app is in the background.
  AppState.addEventListener('change', (state) => {
    if (state === 'active') void NetInfo.refresh();
  });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
