import {
  type DocumentReference,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import type * as z from 'zod';

import { parseDocument, parseDocuments } from '@/domain/documents/conversion';
import type { Backend } from '@/services/backend/types';

import { isPermissionDenied, sendRequest } from './requests';

/** The most values that Firestore accepts in an `in` filter, and the most disjunctions. */
export const MAX_DISJUNCTION_COUNT = 30;

const INDEX_ENTRIES_PER_READ = 1000;

/** Returns `null` for a document that is missing, or that the rules hide from this user. */
export async function fetchDocument<T>(
  backend: Backend,
  reference: DocumentReference,
  schema: z.ZodType<T>,
): Promise<T | null> {
  try {
    const snapshot = await sendRequest(() => getDocFromServer(reference));
    backend.onRead?.(1);
    return parseDocument(snapshot, schema);
  } catch (error) {
    if (isPermissionDenied(error)) return null;
    throw error;
  }
}

/** Returns raw snapshots, for a caller that must count or page past malformed documents too. */
export async function fetchSnapshots(
  backend: Backend,
  query: Query,
): Promise<QueryDocumentSnapshot[]> {
  const { docs } = await sendRequest(() => getDocsFromServer(query));
  backend.onRead?.(Math.max(1, docs.length));
  return docs;
}

export async function fetchDocuments<T>(
  backend: Backend,
  query: Query,
  schema: z.ZodType<T>,
): Promise<T[]> {
  return parseDocuments(await fetchSnapshots(backend, query), schema);
}

export async function fetchCount(backend: Backend, query: Query): Promise<number> {
  const { count } = (await sendRequest(() => getCountFromServer(query))).data();
  backend.onRead?.(Math.max(1, Math.ceil(count / INDEX_ENTRIES_PER_READ)));
  return count;
}
