import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

import { activateAccountStorage } from '@/state/accountStorage';

import { setNetworkType } from '../mocks/network';
import { WAIT_TIMEOUT_MS } from '../waitUntil';

declare const nodeNetworkGlobals: object;

Object.assign(globalThis, nodeNetworkGlobals);

// The library's mock renders a sheet in place. On a phone it is in a portal, outside its screen.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
  BottomSheetModal: jest.requireActual('@gorhom/portal').Portal,
  BottomSheetModalProvider: jest.requireActual('@gorhom/portal').PortalProvider,
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// React's development build captures a stack for every element, and jest's limit is 100 frames.
Error.stackTraceLimit = 10;

configure({ asyncUtilTimeout: WAIT_TIMEOUT_MS });

beforeEach(async () => {
  setNetworkType('WIFI');
  // No app is mounted to pass the change on, and a test's own API calls check this state.
  onlineManager.setOnline(true);
  // Otherwise a throttled write of the previous test's app could land in the cleared storage.
  await activateAccountStorage(null);
  await AsyncStorage.clear();
});
