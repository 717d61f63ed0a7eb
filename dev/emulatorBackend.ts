import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

import type { Backend } from '@/services/backend/types';

import { EMULATOR_FIREBASE_OPTIONS, type EmulatorPorts } from './emulators';

export interface EmulatorAddress {
  host: string;
  ports: EmulatorPorts;
}

/** Points an unused `backend` at the emulators, and returns it. */
export function connectToEmulators(backend: Backend, { host, ports }: EmulatorAddress): Backend {
  connectAuthEmulator(backend.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(backend.firestore, host, ports.firestore);
  connectFunctionsEmulator(backend.functions, host, ports.functions);
  return backend;
}

/** A backend for the browser or Node, where the app's React Native persistence does not exist. */
export function createEmulatorBackend(
  address: EmulatorAddress,
  appName: string,
  persistence: Persistence,
): Backend {
  const app = initializeApp(EMULATOR_FIREBASE_OPTIONS, appName);
  const backend = {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
  return connectToEmulators(backend, address);
}
