import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import { restartFirestoreConnection } from '@/shared/firebase/firebaseClients';
import type { Unsubscribe } from '@/shared/services/observer';
import { reportError } from '@/shared/utils/reportError';

/** A restart bills every listener afresh, so brief switches between apps do not cause one. */
const STALE_CONNECTION_MS = 30_000;

function handleNetworkState({ isConnected, isInternetReachable }: NetworkState): void {
  const isOnline = isConnected !== false && isInternetReachable !== false;
  if (isOnline && !onlineManager.isOnline()) restartFirestoreConnection().catch(reportError);
  onlineManager.setOnline(isOnline);
}

/** Publishes connectivity and foreground state through React Query's managers. */
export function startDeviceMonitor(): Unsubscribe {
  getNetworkStateAsync().then(handleNetworkState, reportError);
  onlineManager.setEventListener(() => {
    const subscription = addNetworkStateListener(handleNetworkState);
    return () => subscription.remove();
  });

  let lastTransitionAt = Date.now();
  const subscription = AppState.addEventListener('change', (status) => {
    const isActive = status === 'active';
    if (isActive && Date.now() - lastTransitionAt > STALE_CONNECTION_MS)
      restartFirestoreConnection().catch(reportError);
    lastTransitionAt = Date.now();
    focusManager.setFocused(isActive);
  });
  return () => subscription.remove();
}
