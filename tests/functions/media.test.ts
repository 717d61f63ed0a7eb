import type { Firestore } from 'firebase-admin/firestore';

import {
  PHOTO_MAX_BYTE_COUNT,
  SMALL_PHOTO_MAX_BYTE_COUNT,
  UNUSED_FILE_LIFETIME_MS,
  VIDEO_MAX_BYTE_COUNT,
} from '@/domain/media/mediaFile';
import { DAY_MS } from '@/domain/time/durations';
import { getMediaStatus } from '@/functions/src/media/ownedFiles';
import { MEDIA_HOLDERS } from '@/functions/src/media/references';
import {
  removeAbandonedFiles,
  removeDroppedFiles,
  removeUnusedFile,
  removeUserFiles,
} from '@/functions/src/media/removal';
import { signUpload, UPLOAD_RATE_LIMITS } from '@/functions/src/media/signUpload';
import type { UserContext } from '@/functions/src/platform/callable';
import { resetIsolatedFirestore } from '@/tests/support/adminSdk';
import { buildProduct } from '@/tests/support/builders/product';
import { buildStore } from '@/tests/support/builders/store';
import { buildUser } from '@/tests/support/builders/user';
import { writeDocument } from '@/tests/support/documents';
import { createHandlerContext } from '@/tests/support/handlerContext';
import { createMemoryObjectStorage } from '@/tests/support/memoryObjectStorage';

const PHOTO = {
  kind: 'photo',
  byteCount: 2000,
  smallByteCount: 200,
} as const;
const VIDEO = { kind: 'video', byteCount: 5000, contentType: 'video/mp4' } as const;

let firestore: Firestore;
let storage: ReturnType<typeof createMemoryObjectStorage>;
let owner: UserContext;
let url: string;

async function createOwner(id: string, storeId: string): Promise<UserContext> {
  await writeDocument(firestore, 'stores', buildStore({ id: storeId, ownerId: id }));
  const user = await writeDocument(firestore, 'users', buildUser({ id, storeId }));
  return createHandlerContext(firestore, user);
}

function handleProductDeletion(storeId: string): Promise<void> {
  const change = { before: buildProduct({ storeId, imageUrls: [url] }), after: undefined };
  return removeDroppedFiles(firestore, storage, MEDIA_HOLDERS.Product, change);
}

function sweepAfter(delayMs: number): Promise<void> {
  return removeAbandonedFiles({ firestore, now: owner.now + delayMs }, storage);
}

beforeEach(async () => {
  firestore = await resetIsolatedFirestore();
  storage = createMemoryObjectStorage();
  owner = await createOwner('owner', 'store');
  await createOwner('otherOwner', 'otherStore');
  ({ url } = await signUpload(owner, storage, PHOTO));
});

describe('signUpload', () => {
  it('names the file by a random ID alone', () => {
    expect(url).toMatch(/^https:\/\/media\.example\/[0-9a-f]{32}\.webp$/);
  });

  it('refuses a caller whose account deletion started after the request arrived', async () => {
    await firestore.doc('users/owner').update({ isDeleting: true });

    await expect(signUpload(owner, storage, PHOTO)).rejects.toMatchObject({
      reason: 'profile_missing',
    });
  });

  it.each([
    { ...PHOTO, byteCount: PHOTO_MAX_BYTE_COUNT + 1 },
    { ...PHOTO, smallByteCount: SMALL_PHOTO_MAX_BYTE_COUNT + 1 },
    { ...VIDEO, byteCount: VIDEO_MAX_BYTE_COUNT + 1 },
  ])('refuses %j as too large', async (request) => {
    await expect(signUpload(owner, storage, request)).rejects.toMatchObject({
      reason: 'upload_too_large',
    });
  });

  it('refuses a video past the hourly limit', async () => {
    for (let count = 0; count < UPLOAD_RATE_LIMITS.video.maxCount; count++) {
      await signUpload(owner, storage, VIDEO);
    }

    await expect(signUpload(owner, storage, VIDEO)).rejects.toMatchObject({
      reason: 'rate_limited',
    });
  });
});

describe('a dropped photo', () => {
  it('is removed in both versions', async () => {
    await handleProductDeletion('store');

    expect(storage.byteCounts.size).toBe(0);
  });

  it('stays when another user dropped it from their product', async () => {
    await handleProductDeletion('otherStore');

    expect(await getMediaStatus(owner, storage, url)).toBe('uploaded');
  });

  it('is removed although another user’s product refers to it', async () => {
    const product = buildProduct({ storeId: 'otherStore', imageUrls: [url] });
    await writeDocument(firestore, 'products', product);

    await handleProductDeletion('store');

    expect(await getMediaStatus(owner, storage, url)).toBe('missing');
  });

  it.each([
    ['products', { storeId: 'store' }, 'imageUrls'],
    ['offers', { storeId: 'store' }, 'imageUrl'],
    ['reels', { storeId: 'store' }, 'thumbUrl'],
    ['stores', { ownerId: 'owner' }, 'coverUrl'],
    ['requirements', { userId: 'owner' }, 'photoUrls'],
  ])('stays while one of its uploader’s %s uses it', async (collectionName, fields, fieldName) => {
    const value = fieldName.endsWith('s') ? [url] : url;
    await firestore.collection(collectionName).add({ ...fields, [fieldName]: value });

    await handleProductDeletion('store');

    expect(await getMediaStatus(owner, storage, url)).toBe('uploaded');
  });
});

describe('the sweep', () => {
  it('removes an upload that no document came to use', async () => {
    await sweepAfter(UNUSED_FILE_LIFETIME_MS);

    expect(storage.byteCounts.size).toBe(0);
  });

  it('leaves a recent upload', async () => {
    await sweepAfter(UNUSED_FILE_LIFETIME_MS - 1);

    expect(await getMediaStatus(owner, storage, url)).toBe('uploaded');
  });

  it('leaves an upload that is in use', async () => {
    await writeDocument(firestore, 'products', buildProduct({ imageUrls: [url] }));

    await sweepAfter(UNUSED_FILE_LIFETIME_MS);

    expect(await getMediaStatus(owner, storage, url)).toBe('uploaded');
  });

  it('removes a file whose upload completed after its removal', async () => {
    const objects = [...storage.byteCounts];
    await removeUnusedFile(owner, storage, url);
    objects.forEach(([key, byteCount]) => storage.byteCounts.set(key, byteCount));

    await sweepAfter(UNUSED_FILE_LIFETIME_MS);

    expect(storage.byteCounts.size).toBe(0);
  });

  it('removes a file whose upload completed after the deletion of its account', async () => {
    const objects = [...storage.byteCounts];
    await removeUserFiles(firestore, storage, 'owner');
    objects.forEach(([key, byteCount]) => storage.byteCounts.set(key, byteCount));

    await sweepAfter(DAY_MS);

    expect(storage.byteCounts.size).toBe(0);
  });
});

it('removes all of one user’s files, and nobody else’s', async () => {
  await signUpload(await createOwner('third', 'thirdStore'), storage, VIDEO);

  await removeUserFiles(firestore, storage, 'owner');

  expect([...storage.byteCounts.values()]).toEqual([VIDEO.byteCount]);
});
