import { type App, deleteApp, getApps, initializeApp } from 'firebase-admin/app';
import { type Auth, getAuth } from 'firebase-admin/auth';
import { type Firestore, getFirestore } from 'firebase-admin/firestore';

import { EMULATOR_PROJECT_ID } from '@/dev/emulators';

import { getIsolatedProjectId } from './isolatedProjectId';
import { retryClosedTransactions } from './retryClosedTransactions';

function createAdminApp(projectId: string): App {
  const app = initializeApp({ projectId }, projectId);
  retryClosedTransactions(getFirestore(app));
  return app;
}

function getAdminApp(projectId: string): App {
  return getApps().find((app) => app.name === projectId) ?? createAdminApp(projectId);
}

afterAll(() => Promise.all(getApps().map(deleteApp)));

export function getAdminAuth(): Auth {
  return getAuth(getAdminApp(EMULATOR_PROJECT_ID));
}

/** The database behind the callables and triggers. Test files share it, so never clear it. */
export function getAdminFirestore(): Firestore {
  return getFirestore(getAdminApp(EMULATOR_PROJECT_ID));
}

/** Returns an empty database that fires no triggers, for calling handlers directly. */
export async function resetIsolatedFirestore(): Promise<Firestore> {
  const projectId = getIsolatedProjectId();
  const projectUrl = `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${projectId}`;
  const response = await fetch(`${projectUrl}/databases/(default)/documents`, { method: 'DELETE' });
  if (!response.ok) {
    throw new Error(`Clearing project ${projectId} returned status ${response.status}`);
  }
  return getFirestore(getAdminApp(projectId));
}
