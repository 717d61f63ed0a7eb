import type { NetworkState, NetworkStateType } from 'expo-network';
import { useSyncExternalStore } from 'react';

type NetworkListener = (state: NetworkState) => void;
export type NetworkType = 'WIFI' | 'CELLULAR' | 'NONE';

function createNetworkState(type: NetworkType): NetworkState {
  const isConnected = type !== 'NONE';
  return { type: type as NetworkStateType, isConnected, isInternetReachable: isConnected };
}

const listeners = new Set<NetworkListener>();
let networkState = createNetworkState('WIFI');

function subscribe(listener: NetworkListener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Changes what expo-network reports. */
export function setNetworkType(type: NetworkType): void {
  networkState = createNetworkState(type);
  listeners.forEach((listener) => listener(networkState));
}

const mockNetworkFunctions = {
  getNetworkStateAsync: async () => networkState,
  addNetworkStateListener: (listener: NetworkListener) => ({ remove: subscribe(listener) }),
  useNetworkState: () => useSyncExternalStore(subscribe, () => networkState),
};

jest.mock('expo-network', () => ({
  ...jest.requireActual('expo-network'),
  ...mockNetworkFunctions,
}));
