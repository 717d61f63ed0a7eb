import type { DocumentData, Firestore, Query } from 'firebase-admin/firestore';

import { convertToDocumentData, parseDocuments } from '@/domain/documents/conversion';
import { type MediaFile, mediaFileSchema } from '@/domain/media/mediaFile';
import { DAY_MS } from '@/domain/time/durations';

import type { ObjectStorage } from './objectStorage';
import { findOwnedFile } from './ownedFiles';
import { findHolderUserId, isFileInUse, listMediaUrls, type MediaHolder } from './references';

const PAGE_SIZE = 50;
/** An upload that was signed this long ago is taken to have ended. */
const MAX_UPLOAD_DURATION_MS = DAY_MS;

interface RemovalContext {
  firestore: Firestore;
  now: number;
}

async function removeObjects(storage: ObjectStorage, file: MediaFile): Promise<void> {
  await Promise.all(file.objectKeys.map((key) => storage.removeObject(key)));
}

/** The record is deleted last, so that a failed removal is found again. */
async function removeFile(
  firestore: Firestore,
  storage: ObjectStorage,
  file: MediaFile,
): Promise<void> {
  await removeObjects(storage, file);
  await firestore.collection('mediaFiles').doc(file.id).delete();
}

/** Visits each match of `query`. `visitFile` must make the file stop matching. */
async function drainFiles(
  query: Query,
  visitFile: (file: MediaFile) => Promise<unknown>,
): Promise<void> {
  while (true) {
    const { docs } = await query.limit(PAGE_SIZE).get();
    const files = parseDocuments(docs, mediaFileSchema);
    if (files.length === 0) return;
    await Promise.all(files.map(visitFile));
  }
}

/** Removes the upload at `url` if it is `userId`'s and none of their documents uses it. */
export async function removeUnusedFile(
  { firestore, userId }: { firestore: Firestore; userId: string },
  storage: ObjectStorage,
  url: string,
): Promise<void> {
  const file = await findOwnedFile(firestore, userId, url);
  if (!file || (await isFileInUse(firestore, file))) return;
  // A recent file's signed URL could store it again, so its record stays for the sweep.
  await (file.expiresAt === null
    ? removeFile(firestore, storage, file)
    : removeObjects(storage, file));
}

/** Removes the uploads that a write took out of a document. */
export async function removeDroppedFiles(
  firestore: Firestore,
  storage: ObjectStorage,
  holder: MediaHolder,
  { before, after }: { before: DocumentData | undefined; after: DocumentData | undefined },
): Promise<void> {
  const keptUrls = listMediaUrls(holder, after);
  const droppedUrls = listMediaUrls(holder, before).filter((url) => !keptUrls.includes(url));
  if (!before || droppedUrls.length === 0) return;

  const userId = await findHolderUserId(firestore, holder, before);
  if (userId === undefined) return;
  await Promise.all(
    droppedUrls.map((url) => removeUnusedFile({ firestore, userId }, storage, url)),
  );
}

/** Checks each upload once, at its `expiresAt`, and removes it unless a document uses it. */
export function removeAbandonedFiles(
  { firestore, now }: RemovalContext,
  storage: ObjectStorage,
): Promise<void> {
  const mediaFiles = firestore.collection('mediaFiles');
  return drainFiles(mediaFiles.where('expiresAt', '<=', new Date(now)), async (file) =>
    (await isFileInUse(firestore, file))
      ? mediaFiles.doc(file.id).update({ expiresAt: null })
      : removeFile(firestore, storage, file),
  );
}

/**
 * Removes every upload of `userId`, in use or not. It resumes after an interruption. A recent
 * upload can still complete, so its record stays for the sweep, without its user.
 */
export function removeUserFiles(
  firestore: Firestore,
  storage: ObjectStorage,
  userId: string,
): Promise<void> {
  const mediaFiles = firestore.collection('mediaFiles');
  return drainFiles(mediaFiles.where('userId', '==', userId), async (file) => {
    if (file.expiresAt === null) return removeFile(firestore, storage, file);
    await removeObjects(storage, file);
    const expiresAt = file.createdAt + MAX_UPLOAD_DURATION_MS;
    await mediaFiles.doc(file.id).set(convertToDocumentData({ ...file, userId: null, expiresAt }));
  });
}
