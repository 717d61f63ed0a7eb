import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
  NetworkStateType,
} from 'expo-network';

import type { WifiWatcher } from './types';

export const watchWifi: WifiWatcher = (onChange) => {
  const reportState = ({ type }: NetworkState): void =>
    onChange(type === NetworkStateType.WIFI || type === NetworkStateType.ETHERNET);
  const subscription = addNetworkStateListener(reportState);
  void getNetworkStateAsync().then(reportState);
  return () => subscription.remove();
};
