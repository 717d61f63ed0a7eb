import { createHash } from 'node:crypto';

import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import * as z from 'zod';

import { convertToDocumentData, parseDocument } from '@/domain/documents/conversion';
import { timestampSchema } from '@/domain/documents/fields';
import { type SearchQuery, searchQuerySchema } from '@/domain/search/searchQuery';
import { DAY_MS } from '@/domain/time/durations';

import type { ServerContext } from '../platform/admin';

const CACHE_LIFETIME_MS = 7 * DAY_MS;

const entrySchema = z.object({ query: searchQuerySchema, expiresAt: timestampSchema });

/** The ID is a hash of the text, and an entry does not record who searched. */
function getEntryReference(firestore: Firestore, text: string): DocumentReference {
  const canonicalText = text.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ');
  const id = createHash('sha256').update(canonicalText).digest('hex');
  return firestore.collection('searchInterpretations').doc(id);
}

export async function readCachedInterpretation(
  { firestore, now }: ServerContext,
  text: string,
): Promise<SearchQuery | null> {
  const entry = parseDocument(await getEntryReference(firestore, text).get(), entrySchema);
  return entry && now < entry.expiresAt ? entry.query : null;
}

export async function writeCachedInterpretation(
  { firestore, now }: ServerContext,
  text: string,
  query: SearchQuery,
): Promise<void> {
  const expiresAt = now + CACHE_LIFETIME_MS;
  await getEntryReference(firestore, text).set(convertToDocumentData({ query, expiresAt }));
}
