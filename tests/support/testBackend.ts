import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { deleteApp, initializeApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import {
  doc,
  type Firestore,
  getDocFromServer,
  initializeFirestore,
  terminate,
} from 'firebase/firestore';

import { createEmulatorBackend, type EmulatorAddress } from '@/dev/emulatorBackend';
import { EMULATOR_FIREBASE_OPTIONS } from '@/dev/emulators';
import type { Backend } from '@/services/backend/types';

import { registerCleanup } from './cleanups';

const FLUSH_TIMEOUT_MS = 3000;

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

/** xhr2 cannot stream a response. Call it before creating the backend of the app `appName`. */
export function enableLongPolling(appName?: string): void {
  const app = initializeApp(EMULATOR_FIREBASE_OPTIONS, appName);
  initializeFirestore(app, { experimentalForceLongPolling: true });
}

/**
 * The emulator keeps the targets of a closed WebChannel and reruns them at every write. A read
 * completes after the client's earlier messages, so the first read waits for pending queries and
 * the second for their removal. Without a connection there is nothing to wait for.
 */
async function flushListenStream(firestore: Firestore): Promise<void> {
  const readDocument = (id: string): Promise<unknown> =>
    getDocFromServer(doc(firestore, 'flush', id)).catch(() => undefined);
  const reads = readDocument('first').then(() => readDocument('second'));
  await Promise.race([reads, sleep(FLUSH_TIMEOUT_MS, undefined, { ref: false })]);
}

export async function closeBackend({ firestore }: Backend): Promise<void> {
  await flushListenStream(firestore);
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
