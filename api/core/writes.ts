import { collection, doc, runTransaction, type Transaction } from 'firebase/firestore';

import { RefusalError } from '@/domain/refusal';
import type { RefusalReason } from '@/domain/refusalReasons';
import type { Backend } from '@/services/backend/types';

import { isPermissionDenied, sendRequest } from './requests';

const MAX_ATTEMPT_COUNT = 3;

/**
 * Commits direct writes in a transaction, which fails without a connection where `setDoc` would
 * queue. Rules carry no message, so a denial is refused with `deniedReason`.
 */
export async function commitWrites(
  backend: Backend,
  deniedReason: RefusalReason,
  addWrites: (transaction: Transaction) => unknown,
): Promise<void> {
  try {
    await sendRequest(() =>
      runTransaction(backend.firestore, async (transaction) => addWrites(transaction), {
        maxAttempts: MAX_ATTEMPT_COUNT,
      }),
    );
  } catch (error) {
    if (!isPermissionDenied(error)) throw error;
    throw new RefusalError(deniedReason, 'The security rules denied the write');
  }
}

/** Returns a random document ID. A form that keeps one across retries creates one document. */
export function generateDocumentId(backend: Backend): string {
  return doc(collection(backend.firestore, 'ids')).id;
}
