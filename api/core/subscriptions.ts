import type { QueryKey, QueryMeta } from '@tanstack/react-query';
import { type DocumentReference, onSnapshot, type Query } from 'firebase/firestore';
import type * as z from 'zod';

import { parseDocument, parseDocuments } from '@/domain/documents/conversion';
import type { Backend } from '@/services/backend/types';

import { sendRequest } from './requests';

/** Starts a listener and returns the function that stops it. */
export type Subscribe<T> = (
  onData: (data: T) => void,
  onError: (error: unknown) => void,
) => () => void;

/** Describes data that `useLiveQuery` keeps current. */
export interface LiveQueryOptions<T> {
  queryKey: QueryKey;
  subscribe: Subscribe<T>;
  meta?: QueryMeta;
}

// Snapshots from the SDK's cache are ignored: offline, they would report data as missing.
// The metadata change is what signals that the server has confirmed a snapshot.
const LISTENER_OPTIONS = { includeMetadataChanges: true };

export function watchDocument<T>(
  backend: Backend,
  reference: DocumentReference,
  schema: z.ZodType<T>,
): Subscribe<T | null> {
  return (onData, onError) =>
    onSnapshot(reference, LISTENER_OPTIONS, {
      error: onError,
      next(snapshot) {
        if (snapshot.metadata.fromCache) return;
        backend.onRead?.(1);
        try {
          onData(parseDocument(snapshot, schema));
        } catch (error) {
          onError(error);
        }
      },
    });
}

export function watchDocuments<T>(
  backend: Backend,
  query: Query,
  schema: z.ZodType<T>,
): Subscribe<T[]> {
  return (onData, onError) =>
    onSnapshot(query, LISTENER_OPTIONS, {
      error: onError,
      next(snapshot) {
        if (snapshot.metadata.fromCache) return;
        backend.onRead?.(Math.max(1, snapshot.docChanges().length));
        onData(parseDocuments(snapshot.docs, schema));
      },
    });
}

/** Resolves with a listener's first value, then stops the listener. */
export async function fetchFirstValue<T>(subscribe: Subscribe<T>): Promise<T> {
  let unsubscribe: (() => void) | undefined;
  try {
    return await sendRequest(
      () =>
        new Promise<T>((resolve, reject) => {
          unsubscribe = subscribe(resolve, reject);
        }),
    );
  } finally {
    unsubscribe?.();
  }
}
