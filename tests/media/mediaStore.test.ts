import { readFileSync } from 'node:fs';

import { callEndpoint } from '@/api/core/callEndpoint';
import { generateDocumentId } from '@/api/core/writes';
import { createProduct, deleteProduct, updateProduct } from '@/api/products/productWrites';
import { signUploadEndpoint } from '@/domain/media/endpoints';
import { MEGABYTE, VIDEO_MAX_BYTE_COUNT } from '@/domain/media/mediaFile';
import { getSmallPhotoUrl } from '@/domain/media/photoUrl';
import { describeMediaStoreContract } from '@/tests/support/mediaStoreContract';
import { createTestStoreOwner } from '@/tests/support/testUsers';
import { waitUntil } from '@/tests/support/waitUntil';

import { createRandomFile, createRealMediaStore } from './nodeFiles';

function createVideo(byteCount: number) {
  return { kind: 'video', uri: createRandomFile(byteCount), contentType: 'video/mp4' } as const;
}

async function createUploader() {
  const owner = await createTestStoreOwner();
  const uri = createRandomFile(200_000);
  return {
    ...owner,
    mediaStore: createRealMediaStore(owner.backend),
    photo: { kind: 'photo', uri, smallUri: createRandomFile(20_000) } as const,
    video: createVideo(MEGABYTE),
  };
}

async function createProductWithPhoto() {
  const uploader = await createUploader();
  const { url } = await uploader.mediaStore.uploadFile(uploader.photo);
  const productId = generateDocumentId(uploader.backend);
  await createProduct(uploader.backend, uploader.store, productId, {
    title: 'Tea',
    description: '',
    price: null,
    availability: 'in_stock',
    imageUrls: [url],
  });
  return { ...uploader, url, productId };
}

async function download(url: string): Promise<{ status: number; bytes: Buffer }> {
  const response = await fetch(url);
  return { status: response.status, bytes: Buffer.from(await response.arrayBuffer()) };
}

/** Signs a 10-byte video, and returns a function that sends a body with that signature. */
async function signTenBytes(): Promise<(body: string, headers?: object) => Promise<number>> {
  const { backend } = await createTestStoreOwner();
  const request = { kind: 'video', byteCount: 10, contentType: 'video/mp4' } as const;
  const { target } = await callEndpoint(backend, signUploadEndpoint, request);
  return async (body, headers) => {
    const options = { method: 'PUT', body, headers: { ...target.headers, ...headers } };
    return (await fetch(target.url, options)).status;
  };
}

describeMediaStoreContract('the signed store', createUploader);

describe('an upload', () => {
  it('serves both versions of a photo to anyone', async () => {
    const { mediaStore, photo } = await createUploader();

    const { url } = await mediaStore.uploadFile(photo);

    const [large, small] = await Promise.all([url, getSmallPhotoUrl(url)].map(download));
    expect(large?.bytes.equals(readFileSync(photo.uri))).toBe(true);
    expect(small?.bytes.equals(readFileSync(photo.smallUri))).toBe(true);
  });

  it('accepts a video of exactly the size limit', async () => {
    const { mediaStore } = await createUploader();

    const { url } = await mediaStore.uploadFile(createVideo(VIDEO_MAX_BYTE_COUNT));

    expect(await mediaStore.getStatus(url)).toBe('uploaded');
  });

  it('stops when it is cancelled part of the way through', async () => {
    const { mediaStore, video } = await createUploader();
    const controller = new AbortController();
    const onProgress = (fraction: number) => fraction > 0.3 && controller.abort();

    const upload = mediaStore.uploadFile(video, { signal: controller.signal, onProgress });

    await expect(upload).rejects.toMatchObject({ reason: 'upload_cancelled' });
  });
});

describe('a signed request', () => {
  it('is refused with another size', async () => {
    const sendBody = await signTenBytes();

    expect(await sendBody('12345678901')).toBe(403);
  });

  it('is refused with another type', async () => {
    const sendBody = await signTenBytes();

    expect(await sendBody('1234567890', { 'Content-Type': 'text/html' })).toBe(403);
  });

  it('cannot replace the file that it stored', async () => {
    const sendBody = await signTenBytes();
    await sendBody('1234567890');

    expect(await sendBody('abcdefghij')).toBe(412);
  });
});

describe('removal', () => {
  it('leaves another user’s file', async () => {
    const { mediaStore, photo } = await createUploader();
    const { url } = await mediaStore.uploadFile(photo);

    await (await createUploader()).mediaStore.removeFile(url);

    expect(await mediaStore.getStatus(url)).toBe('uploaded');
  });

  it('follows taking a photo out of a product', async () => {
    const { backend, store, productId, url } = await createProductWithPhoto();

    await updateProduct(backend, store, productId, { imageUrls: [] });

    await waitUntil(async () => expect((await download(url)).status).toBe(404));
  });

  it('follows deleting a product, for the small version too', async () => {
    const { backend, store, productId, url } = await createProductWithPhoto();

    await deleteProduct(backend, store.id, productId);

    await waitUntil(async () => expect((await download(getSmallPhotoUrl(url))).status).toBe(404));
  });
});
