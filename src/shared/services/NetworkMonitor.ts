import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import type { Unsubscribe } from './observer';

export interface NetworkMonitor {
  checkConnection(): Promise<boolean>;
  subscribeToConnection(listener: (isConnected: boolean) => void): Unsubscribe;
}

// `isInternetReachable` is ignored: Android reports false on networks that only block its probe.
export const deviceNetworkMonitor: NetworkMonitor = {
  checkConnection: async () => (await getNetworkStateAsync()).isConnected !== false,
  subscribeToConnection(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) =>
      listener(isConnected !== false),
    );
    return () => subscription.remove();
  },
};
