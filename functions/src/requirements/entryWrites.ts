import { isDeepStrictEqual } from 'node:util';

import {
  type DocumentReference,
  type DocumentSnapshot,
  FieldValue,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';

import {
  convertToDocumentData,
  parseDocument,
  parseDocuments,
} from '@/domain/documents/conversion';
import {
  type EntryState,
  getEntryId,
  getExpectedEntry,
  type InboxEntry,
  inboxEntrySchema,
} from '@/domain/requirements/inboxEntry';
import type { Requirement } from '@/domain/requirements/requirement';
import type { Store } from '@/domain/stores/store';
import { userSchema } from '@/domain/users/user';

import { getNotificationReference, writeNotification } from '../notifications/writeNotification';
import type { ServerContext } from '../platform/admin';
import { readStore } from '../stores/readStore';
import { readRequirement } from './documents';

export function getEntryReference(firestore: Firestore, entryId: string): DocumentReference {
  return firestore.collection('inboxEntries').doc(entryId);
}

export function deleteEntry(firestore: Firestore, transaction: Transaction, entryId: string): void {
  transaction.delete(getEntryReference(firestore, entryId));
  transaction.delete(getNotificationReference(firestore, 'requirement', entryId));
}

/** Call it in the transaction that creates or deletes the entries, so that it counts them once. */
export function addReachedStores(
  firestore: Firestore,
  transaction: Transaction,
  requirementId: string,
  storeCount: number,
): void {
  if (storeCount === 0) return;
  transaction.update(firestore.collection('requirements').doc(requirementId), {
    reachedStoreCount: FieldValue.increment(storeCount),
  });
}

function writeEntry(
  firestore: Firestore,
  transaction: Transaction,
  { store, entry, isNew }: { store: Store; entry: InboxEntry; isNew: boolean },
): void {
  transaction.set(getEntryReference(firestore, entry.id), convertToDocumentData(entry));
  if (!entry.isActive) {
    transaction.delete(getNotificationReference(firestore, 'requirement', entry.id));
  } else if (isNew && !entry.isReplied) {
    writeNotification(firestore, transaction, entry.id, {
      kind: 'requirement',
      userId: store.ownerId,
      storeId: store.id,
      storeName: store.name,
      category: entry.category,
      requirementId: entry.requirementId,
      text: entry.text,
      createdAt: entry.createdAt,
    });
  }
}

/** Returns the entries that exist among `snapshots`, by ID. */
export function parseEntries(snapshots: DocumentSnapshot[]): Map<string, InboxEntry> {
  const storedSnapshots = snapshots.filter(({ exists }) => exists);
  const entries = parseDocuments(storedSnapshots, inboxEntrySchema);
  return new Map(entries.map((entry) => [entry.id, entry]));
}

/** Creates, updates or deletes one entry. Returns the change in the number of entries. */
export function writeExpectedEntry(
  firestore: Firestore,
  transaction: Transaction,
  state: EntryState,
): number {
  const { requirement, store, storedEntry } = state;
  const entry = getExpectedEntry(state);
  if (isDeepStrictEqual(entry, storedEntry)) return 0;
  if (entry) writeEntry(firestore, transaction, { store, entry, isNew: !storedEntry });
  else deleteEntry(firestore, transaction, getEntryId(requirement.id, store.id));
  return Number(entry !== null) - Number(storedEntry !== null);
}

/** Creates, updates or deletes the entry of each of `stores`, which `transaction` has read. */
export async function reconcileEntries(
  { firestore, now }: ServerContext,
  transaction: Transaction,
  requirement: Requirement,
  stores: Store[],
): Promise<void> {
  const [authorSnapshot, ...entrySnapshots] = await transaction.getAll(
    firestore.collection('users').doc(requirement.userId),
    ...stores.map(({ id }) => getEntryReference(firestore, getEntryId(requirement.id, id))),
  );
  const author = authorSnapshot && parseDocument(authorSnapshot, userSchema);
  if (!author || author.isDeleting) return;
  const { blockedStoreIds } = author;
  const storedEntries = parseEntries(entrySnapshots);

  let addedCount = 0;
  for (const store of stores) {
    const storedEntry = storedEntries.get(getEntryId(requirement.id, store.id)) ?? null;
    const state = { requirement, store, blockedStoreIds, storedEntry, now };
    addedCount += writeExpectedEntry(firestore, transaction, state);
  }
  addReachedStores(firestore, transaction, requirement.id, addedCount);
}

/** Reconciles the entry of `storeId` for `requirementId` with the current state of both. */
export function reconcileEntry(
  context: ServerContext,
  requirementId: string,
  storeId: string,
): Promise<void> {
  const { firestore } = context;
  return firestore.runTransaction(async (transaction) => {
    const requirement = await readRequirement(firestore, transaction, requirementId);
    const store = await readStore(firestore, transaction, storeId);
    if (requirement && store) return reconcileEntries(context, transaction, requirement, [store]);

    const entryId = getEntryId(requirementId, storeId);
    const { exists } = await transaction.get(getEntryReference(firestore, entryId));
    if (!exists) return;
    deleteEntry(firestore, transaction, entryId);
    if (requirement) addReachedStores(firestore, transaction, requirementId, -1);
  });
}
