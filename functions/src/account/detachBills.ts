import type { Firestore } from 'firebase-admin/firestore';

import { processInBatches } from '../platform/processInBatches';

const PARTIES = {
  userId: { otherParty: 'storeId', changes: { userId: null, shopperFirstName: null } },
  storeId: { otherParty: 'userId', changes: { storeId: null, storeCoverUrl: null } },
};

/**
 * Removes one party from its bills, and deletes those that have no other party. Call it before
 * deleting the party's summaries, which voiding or rejecting an attached bill would write again.
 */
export function detachBills(
  firestore: Firestore,
  party: keyof typeof PARTIES,
  partyId: string,
): Promise<void> {
  const { otherParty, changes } = PARTIES[party];
  const query = firestore.collection('bills').where(party, '==', partyId).select(otherParty);
  return processInBatches(query, (transaction, bills) => {
    for (const bill of bills) {
      if (bill.get(otherParty) === null) transaction.delete(bill.ref);
      else transaction.update(bill.ref, changes);
    }
  });
}
