import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { initializeFirestore, terminate } from 'firebase/firestore';

import { createEmulatorBackend, type EmulatorAddress } from '@/dev/emulatorBackend';
import { EMULATOR_FIREBASE_OPTIONS } from '@/dev/emulators';
import type { Backend } from '@/services/backend/types';

import { registerCleanup } from './cleanups';

/** xhr2 cannot stream a response. */
export const LONG_POLLING_SETTINGS = { experimentalForceLongPolling: true };

function readPort(hostAndPort: string | undefined): number {
  if (!hostAndPort) throw new Error('No emulator address is set: run the tests with `npm test`');
  return Number(hostAndPort.split(':')[1]);
}

export function getEmulatorAddress(): EmulatorAddress {
  return {
    host: '127.0.0.1',
    ports: {
      auth: readPort(process.env.FIREBASE_AUTH_EMULATOR_HOST),
      firestore: readPort(process.env.FIRESTORE_EMULATOR_HOST),
      functions: readPort(process.env.FUNCTIONS_EMULATOR_HOST),
    },
  };
}

/** Call it before creating the backend of the app `appName`. */
export function enableLongPolling(appName?: string): void {
  const app = initializeApp(EMULATOR_FIREBASE_OPTIONS, appName);
  initializeFirestore(app, LONG_POLLING_SETTINGS);
}

export async function closeBackend({ firestore }: Backend): Promise<void> {
  await terminate(firestore);
  await deleteApp(firestore.app);
}

/** A signed-out client of the emulators, which closes when the current test ends. */
export function createTestBackend(): Backend {
  const appName = randomUUID();
  enableLongPolling(appName);
  const backend = createEmulatorBackend(getEmulatorAddress(), appName, inMemoryPersistence);
  registerCleanup(() => closeBackend(backend));
  return backend;
}
