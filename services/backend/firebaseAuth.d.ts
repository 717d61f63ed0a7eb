import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

// The package's type entry omits what only its React Native build exports.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}
