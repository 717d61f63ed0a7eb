import type { Firestore } from 'firebase-admin/firestore';

import type { BillRequest } from '@/domain/bills/endpoints';
import { type SummaryEntry, summarySchema } from '@/domain/bills/summaries';
import { parseDocuments } from '@/domain/documents/conversion';
import type { Store } from '@/domain/stores/store';
import type { User } from '@/domain/users/user';
import { createBill } from '@/functions/src/bills/createBill';
import type { UserContext } from '@/functions/src/platform/callable';
import { reserveBillCode } from '@/functions/src/users/billCodes';

import { buildBillRequest } from './builders/bill';
import { buildStore } from './builders/store';
import { buildUser } from './builders/user';
import { writeDocument } from './documents';
import { createHandlerContext } from './handlerContext';

/** Stores a profile with a reserved bill code, and returns its handler context. */
export async function createShopperContext(
  firestore: Firestore,
  overrides: Partial<User> = {},
): Promise<UserContext> {
  const { id = 'shopper' } = overrides;
  const billCode = await firestore.runTransaction((transaction) =>
    reserveBillCode(firestore, transaction, id),
  );
  const user = await writeDocument(firestore, 'users', buildUser({ ...overrides, id, billCode }));
  return createHandlerContext(firestore, user);
}

/** Stores a store and its owner, and returns the owner's handler context. */
export async function createOwnerContext(
  firestore: Firestore,
  overrides: Partial<Store> = {},
): Promise<UserContext> {
  const { id = 'store' } = overrides;
  const ownerId = `owner-of-${id}`;
  await writeDocument(firestore, 'stores', buildStore({ ...overrides, id, ownerId }));
  return createShopperContext(firestore, { id: ownerId, storeId: id });
}

/** Calls the `createBill` handler, by default for 2 × 100 with tax 18. */
export function issueBill(
  owner: UserContext,
  shopper: { user: User },
  overrides: Partial<BillRequest> = {},
) {
  return createBill(owner, buildBillRequest(shopper.user.billCode, overrides));
}

export async function fetchSummaryEntries(
  firestore: Firestore,
  collectionName: 'spendingSummaries' | 'salesSummaries',
): Promise<SummaryEntry[]> {
  const { docs } = await firestore.collection(collectionName).get();
  return parseDocuments(docs, summarySchema).flatMap((summary) => summary.entries);
}
