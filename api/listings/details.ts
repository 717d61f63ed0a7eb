import { doc } from 'firebase/firestore';
import type * as z from 'zod';

import { fetchDocument } from '@/api/core/reads';
import { fetchStore } from '@/api/stores/store';
import { idSchema } from '@/domain/documents/fields';
import { type ListingTarget, SOURCE_COLLECTIONS } from '@/domain/listings/listing';
import type { Store } from '@/domain/stores/store';
import type { Backend } from '@/services/backend/types';

export interface ListingDetail<Source> {
  source: Source;
  store: Store;
}

/** Reads a source document and its store. Returns `null` if either is hidden or deleted. */
export async function fetchListingDetail<Source extends { storeId: string }>(
  backend: Backend,
  { type, sourceId }: ListingTarget,
  schema: z.ZodType<Source>,
): Promise<ListingDetail<Source> | null> {
  // A link can carry any text as the ID.
  if (!idSchema.safeParse(sourceId).success) return null;
  const reference = doc(backend.firestore, SOURCE_COLLECTIONS[type], sourceId);
  const source = await fetchDocument(backend, reference, schema);
  const store = source && (await fetchStore(backend, source.storeId));
  return source && store && { source, store };
}
