import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { setFirestoreNetworkEnabled } from '@/shared/firebase/firebaseClients';
import type { NetworkMonitor } from '@/shared/services/NetworkMonitor';
import type { Unsubscribe } from '@/shared/services/observer';
import { reportError } from '@/shared/utils/reportError';

/** Reconnecting bills every listener afresh, so a brief switch between apps does not cause it. */
const STALE_CONNECTION_MS = 30_000;

function setOnline(isOnline: boolean): void {
  if (isOnline === onlineManager.isOnline()) return;
  setFirestoreNetworkEnabled(isOnline);
  onlineManager.setOnline(isOnline);
}

/** Publishes connectivity and foreground state through React Query's managers. */
export function startDeviceMonitor(network: NetworkMonitor): Unsubscribe {
  network.checkConnection().then(setOnline, reportError);
  onlineManager.setEventListener(() => network.subscribeToConnection(setOnline));

  let lastTransitionAt = Date.now();
  const subscription = AppState.addEventListener('change', (status) => {
    const isActive = status === 'active';
    if (isActive && Date.now() - lastTransitionAt > STALE_CONNECTION_MS) {
      setFirestoreNetworkEnabled(false);
      setFirestoreNetworkEnabled(onlineManager.isOnline());
    }
    lastTransitionAt = Date.now();
    focusManager.setFocused(isActive);
  });
  return () => subscription.remove();
}
