import { randomBytes } from 'node:crypto';

import { convertToDocumentData } from '@/domain/documents/conversion';
import type { SignedUpload, UploadRequest } from '@/domain/media/endpoints';
import {
  FILE_EXTENSIONS,
  type MediaFile,
  MEGABYTE,
  PHOTO_CONTENT_TYPE,
  PHOTO_MAX_BYTE_COUNT,
  SMALL_PHOTO_MAX_BYTE_COUNT,
  UNUSED_FILE_LIFETIME_MS,
  VIDEO_MAX_BYTE_COUNT,
} from '@/domain/media/mediaFile';
import { getSmallPhotoUrl } from '@/domain/media/photoUrl';
import { RefusalError } from '@/domain/refusal';
import { HOUR_MS } from '@/domain/time/durations';

import type { UserContext } from '../platform/callable';
import { checkRateLimit, type RateLimit } from '../platform/rateLimit';
import { readActiveUser } from '../users/readActiveUser';
import type { ObjectDescription, ObjectStorage } from './objectStorage';

export const UPLOAD_RATE_LIMITS: Record<UploadRequest['kind'], RateLimit> = {
  photo: { name: 'photoUpload', maxCount: 300, windowMs: HOUR_MS },
  video: { name: 'videoUpload', maxCount: 10, windowMs: HOUR_MS },
};

function describeObject(
  key: string,
  contentType: string,
  byteCount: number,
  maxByteCount: number,
): ObjectDescription {
  if (byteCount > maxByteCount) {
    throw new RefusalError(
      'upload_too_large',
      `byteCount must be at most ${maxByteCount}; received ${byteCount}`,
      { megabyteCount: maxByteCount / MEGABYTE },
    );
  }
  return { key, contentType, byteCount };
}

function describeObjects(
  id: string,
  request: UploadRequest,
): { main: ObjectDescription; small: ObjectDescription | null } {
  const type = request.kind === 'video' ? request.contentType : PHOTO_CONTENT_TYPE;
  const key = `${id}.${FILE_EXTENSIONS[type]}`;
  if (request.kind === 'video') {
    return {
      main: describeObject(key, type, request.byteCount, VIDEO_MAX_BYTE_COUNT),
      small: null,
    };
  }
  const smallKey = getSmallPhotoUrl(key);
  return {
    main: describeObject(key, type, request.byteCount, PHOTO_MAX_BYTE_COUNT),
    small: describeObject(smallKey, type, request.smallByteCount, SMALL_PHOTO_MAX_BYTE_COUNT),
  };
}

/** Records the caller as the owner of a new random media ID, and signs its upload. */
export async function signUpload(
  context: UserContext,
  storage: ObjectStorage,
  request: UploadRequest,
): Promise<SignedUpload> {
  const { firestore, userId, now } = context;
  const id = randomBytes(16).toString('hex');
  const { main, small } = describeObjects(id, request);
  const file: MediaFile = {
    id,
    userId,
    kind: request.kind,
    url: storage.getPublicUrl(main.key),
    objectKeys: small ? [main.key, small.key] : [main.key],
    expiresAt: now + UNUSED_FILE_LIFETIME_MS,
    createdAt: now,
  };

  // Reading the profile here orders the record before an account deletion, which then finds it.
  await firestore.runTransaction(async (transaction) => {
    await readActiveUser(context, transaction);
    const addUses = await checkRateLimit(context, transaction, UPLOAD_RATE_LIMITS[request.kind]);
    addUses(1);
    transaction.create(firestore.collection('mediaFiles').doc(id), convertToDocumentData(file));
  });
  return {
    url: file.url,
    target: await storage.signUpload(main),
    smallTarget: small && (await storage.signUpload(small)),
  };
}
