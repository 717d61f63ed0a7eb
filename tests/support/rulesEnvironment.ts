import { readFileSync } from 'node:fs';

import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, type Firestore, setLogLevel, writeBatch } from 'firebase/firestore';

import { convertToDocumentData } from '@/domain/documents/conversion';

import { getIsolatedProjectId } from './isolatedProjectId';
import { LONG_POLLING_SETTINGS } from './testBackend';

type RulesEnvironment = {
  /** A client signed in as `userId`. */
  getUserFirestore: (userId: string) => Firestore;
  /** Writes domain objects, keyed by path, without checking the rules. */
  seedDocuments: (documentsByPath: Record<string, object>) => Promise<void>;
};

/** The modular functions unwrap a compat instance at run time, but their types reject one. */
function toModularFirestore(compatFirestore: unknown): Firestore {
  return compatFirestore as Firestore;
}

/** Loads firestore.rules for this test file, and clears the database before each test. */
export function setUpRulesEnvironment(): RulesEnvironment {
  let environment: RulesTestEnvironment;

  beforeAll(async () => {
    // The SDK logs every denied write.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: getIsolatedProjectId(),
      firestore: { rules: readFileSync('firestore.rules', 'utf8') },
    });
  });
  beforeEach(() => environment.clearFirestore());
  afterAll(() => environment.cleanup());

  return {
    getUserFirestore: (userId) =>
      toModularFirestore(environment.authenticatedContext(userId).firestore(LONG_POLLING_SETTINGS)),
    seedDocuments: (documentsByPath) =>
      environment.withSecurityRulesDisabled((context) => {
        const firestore = toModularFirestore(context.firestore(LONG_POLLING_SETTINGS));
        const batch = writeBatch(firestore);
        for (const [path, data] of Object.entries(documentsByPath)) {
          batch.set(doc(firestore, path), convertToDocumentData(data));
        }
        return batch.commit();
      }),
  };
}
