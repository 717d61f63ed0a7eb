import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import * as z from 'zod';

import { idSchema, timestampSchema } from '@/domain/documents/fields';

/** An unfinished deletion, under its user's ID. It outlives the profile and the auth user. */
export const deletionJobSchema = z.object({
  userId: idSchema,
  storeId: idSchema.nullable(),
  createdAt: timestampSchema,
});
export type DeletionJob = z.infer<typeof deletionJobSchema>;

export function getDeletionJobReference(firestore: Firestore, userId: string): DocumentReference {
  return firestore.collection('accountDeletions').doc(userId);
}
