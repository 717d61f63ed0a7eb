import AsyncStorage from '@react-native-async-storage/async-storage';
import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

import type { Backend } from './types';

/** Connects to a Firebase project, with a session that survives a restart. */
export function createBackend(options: FirebaseOptions): Backend {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence: getReactNativePersistence(AsyncStorage) }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
}
