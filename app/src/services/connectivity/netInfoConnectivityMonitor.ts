import NetInfo from '@react-native-community/netinfo';

import type { ConnectivityMonitor } from './connectivityMonitor';

export function createNetInfoConnectivityMonitor(): ConnectivityMonitor {
  // The default reachability check polls a Google server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // An unknown state (null) counts as connected, so that a request is attempted.
    subscribe: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
