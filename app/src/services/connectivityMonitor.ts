import NetInfo from '@react-native-community/netinfo';

export interface ConnectivityMonitor {
  /**
   * Calls `listener` with the current state and on every change, possibly with repeated values.
   * Returns the function that unsubscribes it.
   */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export function createNetInfoConnectivityMonitor(): ConnectivityMonitor {
  // The default reachability check polls a Google server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // An unknown state (null) counts as connected, so that a request is attempted.
    subscribe: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
