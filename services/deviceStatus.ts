import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

/** Reports the current connectivity and each change. Returns the unsubscribe function. */
export function watchConnectivity(onChange: (isOnline: boolean) => void): () => void {
  const reportState = (state: NetworkState): void => onChange(state.isConnected !== false);
  const subscription = addNetworkStateListener(reportState);
  void getNetworkStateAsync().then(reportState);
  return () => subscription.remove();
}

/** Reports each move between foreground and background. Returns the unsubscribe function. */
export function watchForeground(onChange: (isForeground: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => onChange(state === 'active'));
  return () => subscription.remove();
}
