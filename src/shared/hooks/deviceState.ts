import { useIsFocused } from '@react-navigation/native';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

/** Whether the calling screen is on top and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  return useIsFocused() && isAppActive;
}
