import { fetchFeedPage } from '@/api/reels/feed';
import { fetchOwnReel, markReelInterrupted } from '@/api/reels/ownReels';
import { PROCESSING_TIMEOUT_MS, type Reel } from '@/domain/reels/reel';
import { confirmReel } from '@/functions/src/reels/confirmReel';
import { failInterruptedReels } from '@/functions/src/reels/failInterruptedReels';
import { getAdminFirestore, resetIsolatedFirestore } from '@/tests/support/adminSdk';
import { buildReel } from '@/tests/support/builders/reel';
import { buildUser } from '@/tests/support/builders/user';
import { writeDocument } from '@/tests/support/documents';
import { createHandlerContext } from '@/tests/support/handlerContext';
import { writeReelListings } from '@/tests/support/reelListings';
import { createTestStoreOwner } from '@/tests/support/testUsers';

const INPUT = { reelId: 'reel', videoUrl: 'new.mp4' };
const inspectShortClip = async () => ({ durationMs: 5000, byteCount: 1000 });

async function createReel(overrides: Partial<Reel> = {}) {
  const firestore = await resetIsolatedFirestore();
  await writeDocument(
    firestore,
    'reels',
    buildReel({ status: 'processing', videoUrl: null, ...overrides }),
  );
  const reference = firestore.doc('reels/reel');
  const context = createHandlerContext(firestore, buildUser({ storeId: 'store' }));
  return { context, reference, readReel: async () => (await reference.get()).data() };
}

describe('confirmReel', () => {
  it.each(['processing', 'failed'] as const)('makes a %s reel live', async (status) => {
    const { context, readReel } = await createReel({ status });

    await confirmReel(context, inspectShortClip, INPUT);

    expect(await readReel()).toMatchObject({ status: 'live', videoUrl: 'new.mp4' });
  });

  it('fails a video past the limits and keeps the caption', async () => {
    const { context, readReel } = await createReel({ caption: 'Kept' });

    const result = confirmReel(context, async () => ({ durationMs: 61_000, byteCount: 1 }), INPUT);

    await expect(result).rejects.toMatchObject({ reason: 'reel_too_long' });
    expect(await readReel()).toMatchObject({ status: 'failed', caption: 'Kept', videoUrl: null });
  });

  it('does not replace the video of a live reel', async () => {
    const { context, readReel } = await createReel({ status: 'live', videoUrl: 'first.mp4' });

    await confirmReel(context, inspectShortClip, INPUT);

    expect(await readReel()).toMatchObject({ videoUrl: 'first.mp4' });
  });

  it('refuses another store’s reel', async () => {
    const { context } = await createReel({ storeId: 'otherStore' });

    const result = confirmReel(context, inspectShortClip, INPUT);

    await expect(result).rejects.toMatchObject({ reason: 'reel_denied' });
  });

  it('refuses a reel that is removed during the inspection', async () => {
    const { context, reference } = await createReel();
    const removeAndInspect = () => reference.update({ status: 'removed' }).then(inspectShortClip);

    const result = confirmReel(context, removeAndInspect, INPUT);

    await expect(result).rejects.toMatchObject({ reason: 'reel_denied' });
  });
});

it.each([
  ['processing', PROCESSING_TIMEOUT_MS, 'failed'],
  ['processing', PROCESSING_TIMEOUT_MS - 1, 'processing'],
  ['live', PROCESSING_TIMEOUT_MS, 'live'],
] as const)(
  'failInterruptedReels leaves a %s reel of %i ms as %s',
  async (status, now, expected) => {
    const { context, readReel } = await createReel({ status, updatedAt: 0 });

    await failInterruptedReels({ ...context, now });

    expect(await readReel()).toMatchObject({ status: expected });
  },
);

it('keeps the reason of a failed reel when markReelInterrupted acts on a stale copy', async () => {
  const { backend, store } = await createTestStoreOwner();
  const fields = { status: 'failed', failureReason: 'upload_failed', videoUrl: null } as const;
  const reel = buildReel({ id: store.id, storeId: store.id, ...fields });
  await writeDocument(getAdminFirestore(), 'reels', reel);

  await markReelInterrupted(backend, reel.id);

  expect(await fetchOwnReel(backend, store.id, reel.id)).toMatchObject(fields);
});

it('continues the followed stores’ reels on the second page of the feed', async () => {
  const { backend, store, location } = await createTestStoreOwner();
  await writeReelListings(store, 12);
  const otherStoreIds = Array.from({ length: 29 }, (_, index) => `otherStore${index}`);
  const scope = {
    area: { center: location, radiusKm: 5 },
    followedStoreIds: [store.id, ...otherStoreIds],
  };
  const firstPage = await fetchFeedPage(backend, scope, null);

  const { items } = await fetchFeedPage(backend, scope, firstPage.nextCursor);

  expect(items.map(({ title }) => title)).toEqual(['Clip 10', 'Clip 11']);
});
