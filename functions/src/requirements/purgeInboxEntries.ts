import { ENTRY_RETENTION_MS } from '@/domain/requirements/inboxEntry';

import { deleteMatches } from '../account/deleteDocuments';
import type { ServerContext } from '../platform/admin';

/** Deletes the entries past their retention period. `reachedStoreCount` still counts them. */
export function purgeInboxEntries({ firestore, now }: ServerContext): Promise<void> {
  const entries = firestore.collection('inboxEntries');
  return deleteMatches(entries.where('expiresAt', '<=', new Date(now - ENTRY_RETENTION_MS)));
}
