import { getApps, initializeApp } from 'firebase-admin/app';
import { type Auth, getAuth } from 'firebase-admin/auth';
import { type Firestore, getFirestore } from 'firebase-admin/firestore';

/** What every handler receives. Tests pass their own database and time. */
export interface ServerContext {
  firestore: Firestore;
  auth: Auth;
  /** Epoch milliseconds at the start of the invocation. */
  now: number;
}

export function createServerContext(): ServerContext {
  const app = getApps().find(({ name }) => name === '[DEFAULT]') ?? initializeApp();
  return { firestore: getFirestore(app), auth: getAuth(app), now: Date.now() };
}
