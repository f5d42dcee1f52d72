import type { AppVisibility } from '@/services/appVisibility';
import type { ConnectivityMonitor } from '@/services/connectivityMonitor';
import { createObservableValue } from './observableValue';

export interface FakeAppVisibility extends AppVisibility {
  setVisible(isVisible: boolean): void;
}

export function createFakeAppVisibility(): FakeAppVisibility {
  const { getValue, setValue, subscribe } = createObservableValue(true);
  return { isVisible: getValue, setVisible: setValue, subscribe };
}

export interface FakeConnectivityMonitor extends ConnectivityMonitor {
  setConnected(isConnected: boolean): void;
}

export function createFakeConnectivityMonitor(): FakeConnectivityMonitor {
  const isConnected = createObservableValue(true);
  return {
    setConnected: isConnected.setValue,
    subscribe(listener) {
      listener(isConnected.getValue());
      return isConnected.subscribe(listener);
    },
  };
}
