import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

/** Reports network changes. A return to the foreground counts as a connection, so that a sync finds out. */
export function watchConnectivity(listener: (isConnected: boolean) => void): () => void {
  const subscriptions = [
    addNetworkStateListener(({ isConnected }) => listener(isConnected !== false)),
    AppState.addEventListener('change', (state) => {
      if (state === 'active') listener(true);
    }),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
