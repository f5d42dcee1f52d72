export interface ConnectivityMonitor {
  /**
   * Calls `listener` with the current state and on every change, possibly with repeated values.
   * Returns the function that unsubscribes it.
   */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}
