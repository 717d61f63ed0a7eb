import type { Firestore } from 'firebase-admin/firestore';

import { parseDocument } from '@/domain/documents/conversion';
import {
  type MediaFile,
  mediaFileSchema,
  type MediaStatus,
  parseMediaId,
} from '@/domain/media/mediaFile';

import type { ObjectStorage } from './objectStorage';

/** Returns the upload at `url`, or `null` unless `userId` made it. */
export async function findOwnedFile(
  firestore: Firestore,
  userId: string,
  url: string,
): Promise<MediaFile | null> {
  const id = parseMediaId(url);
  if (id === null) return null;
  const snapshot = await firestore.collection('mediaFiles').doc(id).get();
  const file = parseDocument(snapshot, mediaFileSchema);
  return file?.userId === userId && file.url === url ? file : null;
}

export async function getMediaStatus(
  { firestore, userId }: { firestore: Firestore; userId: string },
  storage: ObjectStorage,
  url: string,
): Promise<MediaStatus> {
  const file = await findOwnedFile(firestore, userId, url);
  if (!file) return 'missing';
  const byteCounts = await Promise.all(file.objectKeys.map((key) => storage.getByteCount(key)));
  return byteCounts.includes(null) ? 'missing' : 'uploaded';
}
