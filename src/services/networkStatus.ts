import NetInfo from '@react-native-community/netinfo';

import type { Unsubscribe } from './emitter';

export interface NetworkStatus {
  /** Calls `listener` with the current state, then on every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export function createNetworkStatus(): NetworkStatus {
  // NetInfo's reachability probe contacts a Google host on iOS. This must precede any other call.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
