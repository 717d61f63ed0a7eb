import { type Firestore, GrpcStatus } from 'firebase-admin/firestore';

/**
 * Under lock contention the emulator can close a transaction, and reports it in words that the SDK
 * does not retry, unlike production's "transaction has expired". This makes `firestore` retry it.
 */
export function retryClosedTransactions(firestore: Firestore): void {
  const runTransaction = firestore.runTransaction.bind(firestore);
  firestore.runTransaction = (update, options) =>
    runTransaction(async (transaction) => {
      try {
        return await update(transaction);
      } catch (error) {
        const isClosed = String(error).includes('Transaction is invalid or closed');
        throw isClosed ? Object.assign(error as Error, { code: GrpcStatus.ABORTED }) : error;
      }
    }, options);
}
