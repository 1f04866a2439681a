import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

function reportNetworkState({ isConnected }: NetworkState): void {
  onlineManager.setOnline(isConnected !== false);
}

/** Tells TanStack Query about the connection and the foreground state until the returned function is called. */
export function trackAppActivity(): () => void {
  void getNetworkStateAsync().then(reportNetworkState);
  const networkSubscription = addNetworkStateListener(reportNetworkState);
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    // A suspended app misses network events.
    if (state === 'active') void getNetworkStateAsync().then(reportNetworkState);
  });

  return () => {
    networkSubscription.remove();
    appStateSubscription.remove();
  };
}
