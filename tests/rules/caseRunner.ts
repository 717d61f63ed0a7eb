import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  deleteDoc,
  doc,
  type Firestore,
  type FirestoreError,
  getDoc,
  getDocs,
  getFirestore,
  query,
  setDoc,
  setLogLevel,
  updateDoc,
  where,
  writeBatch,
} from 'firebase/firestore/lite';

import { convertToDocumentData } from '@/domain/documents/conversion';

import { type Caller, type Documents, FIXTURE } from './cases/fixture';
import type { RuleCase, RuleRequest } from './cases/ruleCase';

/** The emulator checks no rules for this token. */
const ADMIN_TOKEN = 'owner';

export interface CaseRunner {
  loadRules: (rules: string) => Promise<void>;
  /** Resolves with whether the rules allow the case's request. Run one case at a time. */
  runCase: (ruleCase: RuleCase) => Promise<boolean>;
  close: () => Promise<unknown>;
}

function sendRequest(firestore: Firestore, request: RuleRequest): Promise<unknown> {
  const { operation, path, fields = {} } = request;
  const reference = doc(firestore, path);
  switch (operation) {
    case 'get':
      return getDoc(reference);
    case 'list': {
      const filters = Object.entries(fields).map(([name, value]) => where(name, '==', value));
      return getDocs(query(reference.parent, ...filters));
    }
    case 'create':
      return setDoc(reference, convertToDocumentData(fields));
    case 'update':
      return updateDoc(reference, convertToDocumentData(fields));
    case 'delete':
      return deleteDoc(reference);
  }
}

/** Uses the Lite SDK, which sends each operation as one HTTP request and caches nothing. */
export function createCaseRunner(projectId: string, host: string, port: number): CaseRunner {
  // The SDK logs every denied request.
  setLogLevel('silent');
  const clients = new Map<string, Firestore>();
  let storedDocuments: Documents = {};

  function getClient(token: Caller['token'] | typeof ADMIN_TOKEN): Firestore {
    const name = JSON.stringify(token);
    const existingClient = clients.get(name);
    if (existingClient) return existingClient;
    const client = getFirestore(initializeApp({ projectId }, name));
    connectFirestoreEmulator(client, host, port, { mockUserToken: token ?? undefined });
    clients.set(name, client);
    return client;
  }

  /** Writes only the documents that differ from the previous case's. */
  async function storeDocuments(documents: Documents): Promise<void> {
    const firestore = getClient(ADMIN_TOKEN);
    const batch = writeBatch(firestore);
    for (const path of Object.keys({ ...storedDocuments, ...documents })) {
      const document = documents[path];
      if (document === storedDocuments[path]) continue;
      if (document) batch.set(doc(firestore, path), convertToDocumentData(document));
      else batch.delete(doc(firestore, path));
    }
    await batch.commit();
    storedDocuments = documents;
  }

  async function runCase(ruleCase: RuleCase): Promise<boolean> {
    const { operation, path, caller, documents } = ruleCase;
    const missingTarget = operation === 'create' ? { [path]: null } : {};
    await storeDocuments({ ...FIXTURE, ...documents, ...caller.documents, ...missingTarget });
    try {
      await sendRequest(getClient(caller.token), ruleCase);
    } catch (error) {
      if ((error as FirestoreError).code === 'permission-denied') return false;
      throw error;
    }
    // A new object equals no case's document, so the next case restores this path.
    if (operation !== 'get' && operation !== 'list') storedDocuments[path] = {};
    return true;
  }

  return {
    runCase,
    async loadRules(rules) {
      await initializeTestEnvironment({ projectId, firestore: { host, port, rules } });
    },
    close: () => Promise.all([...clients.values()].map(({ app }) => deleteApp(app))),
  };
}
