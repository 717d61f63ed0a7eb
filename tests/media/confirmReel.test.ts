import { randomBytes } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';

import { callEndpoint } from '@/api/core/callEndpoint';
import { generateDocumentId } from '@/api/core/writes';
import { fetchOwnReel, removeReel, saveProcessingReel } from '@/api/reels/ownReels';
import { uploadReel } from '@/api/reels/uploadReel';
import { confirmReelEndpoint } from '@/domain/reels/reel';
import type { ReelFiles } from '@/domain/reels/reelFiles';
import { createTestStoreOwner } from '@/tests/support/testUsers';
import { buildVideo, SAMPLE_CLIP_PATH } from '@/tests/support/videoFiles';
import { waitUntil } from '@/tests/support/waitUntil';

import { createRandomFile, createRealMediaStore } from './nodeFiles';

const CLIP = readFileSync(SAMPLE_CLIP_PATH);

async function createProcessingReel(videoBytes: Uint8Array) {
  const { backend, store } = await createTestStoreOwner();
  const mediaStore = createRealMediaStore(backend);
  const reelId = generateDocumentId(backend);
  const details = { caption: 'Fresh bread', kind: 'update', linkedListingId: null } as const;
  await saveProcessingReel(backend, store.id, reelId, details);
  const files: ReelFiles = {
    video: { kind: 'video', uri: createRandomFile(0), contentType: 'video/mp4' },
    thumbnail: { kind: 'photo', uri: createRandomFile(100), smallUri: createRandomFile(10) },
  };
  writeFileSync(files.video.uri, videoBytes);
  return {
    backend,
    mediaStore,
    reelId,
    files,
    upload: () => uploadReel({ backend, mediaStore }, { reelId, files }),
    fetchReel: async () => (await fetchOwnReel(backend, store.id, reelId))!,
  };
}

it.each([
  ['a real clip', async () => CLIP],
  ['a clip of 60 s', () => buildVideo(60)],
])('makes %s live', async (_name, buildBytes) => {
  const bytes = await buildBytes();
  const { upload, fetchReel } = await createProcessingReel(bytes);

  await upload();

  const { status, videoUrl } = await fetchReel();
  expect(status).toBe('live');
  expect(Buffer.from(await (await fetch(videoUrl!)).arrayBuffer()).equals(bytes)).toBe(true);
});

it.each([
  ['a clip of 61 s', 'reel_too_long', () => buildVideo(61)],
  ['a truncated clip', 'reel_not_video', async () => CLIP.subarray(0, CLIP.length / 2)],
  ['a file that is not a video', 'reel_not_video', async () => randomBytes(50_000)],
])('fails %s with %s', async (_name, reason, buildBytes) => {
  const { upload, fetchReel } = await createProcessingReel(await buildBytes());

  await expect(upload()).rejects.toMatchObject({ reason });

  expect(await fetchReel()).toMatchObject({
    status: 'failed',
    failureReason: reason,
    videoUrl: null,
  });
});

it('fails another user’s video', async () => {
  const { backend, reelId, files } = await createProcessingReel(CLIP);
  const otherStore = createRealMediaStore((await createTestStoreOwner()).backend);
  const { url } = await otherStore.uploadFile(files.video);

  const result = callEndpoint(backend, confirmReelEndpoint, { reelId, videoUrl: url });

  await expect(result).rejects.toMatchObject({ reason: 'reel_file_missing' });
});

it('fails a video that is no longer stored', async () => {
  const { backend, mediaStore, reelId, files } = await createProcessingReel(CLIP);
  const { url } = await mediaStore.uploadFile(files.video);
  await mediaStore.removeFile(url);

  const result = callEndpoint(backend, confirmReelEndpoint, { reelId, videoUrl: url });

  await expect(result).rejects.toMatchObject({ reason: 'reel_file_missing' });
});

it('deletes a removed reel’s video and thumbnail', async () => {
  const { backend, mediaStore, reelId, upload, fetchReel } = await createProcessingReel(CLIP);
  await upload();
  const { videoUrl, thumbUrl } = await fetchReel();

  await removeReel(backend, reelId);

  await waitUntil(async () => {
    expect(await mediaStore.getStatus(videoUrl!)).toBe('missing');
    expect(await mediaStore.getStatus(thumbUrl!)).toBe('missing');
  });
});
