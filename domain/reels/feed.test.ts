import fc from 'fast-check';

import { isInCircle } from '@/domain/geo/coordinates';
import { offsetCoordinates } from '@/domain/geo/viewport';
import { buildReelListing } from '@/domain/listings/buildListing';
import type { ReelListing } from '@/domain/listings/listing';
import { buildReel } from '@/tests/support/builders/reel';
import { buildStore } from '@/tests/support/builders/store';
import { createMemoryReelReader } from '@/tests/support/memoryReelReader';

import {
  createFeedCursor,
  type FeedCursor,
  type FeedScope,
  findFeedPage,
  MAX_ROUND_COUNT,
  type ReelReader,
} from './feed';

const AREA = { center: { lat: 12.97, lng: 77.64 }, radiusKm: 5 };
const MAX_FILTER_SIZE = 30;

/** Returns one reel, newest first, for each of `storeIndexes`. Offsets are east and north. */
function buildReels(offsetsKm: number[], storeIndexes: number[]): ReelListing[] {
  const stores = offsetsKm.map((offsetKm, index) =>
    buildStore({ id: `store${index}`, ...offsetCoordinates(AREA.center, offsetKm, offsetKm) }),
  );
  return storeIndexes.flatMap((storeIndex, index) => {
    const reel = buildReel({ id: `reel${index}`, createdAt: -index });
    return buildReelListing(reel, stores[storeIndex % stores.length]!) ?? [];
  });
}

async function readFeedIds(readReels: ReelReader<number>, scope: FeedScope): Promise<string[]> {
  const ids: string[] = [];
  let cursor: FeedCursor<number> | null = createFeedCursor(scope, MAX_FILTER_SIZE);
  while (cursor) {
    const page: Awaited<ReturnType<typeof findFeedPage<number>>> = await findFeedPage(
      readReels,
      scope,
      cursor,
    );
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  }
  return ids;
}

it('lists every reel in the area once: followed stores first, then newest first', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.double({ min: -7, max: 7, noNaN: true }), { minLength: 150, maxLength: 150 }),
      fc.array(fc.nat(149), { maxLength: 400, size: 'max' }),
      fc.constantFrom(0, 1, 15, 16, 100, 150),
      async (offsetsKm, storeIndexes, followedCount) => {
        const reels = buildReels(offsetsKm, storeIndexes);
        const followedStoreIds = Array.from(
          { length: followedCount },
          (_, index) => `store${index}`,
        );
        const inArea = reels.filter((reel) => isInCircle(reel, AREA));
        const followed = inArea.filter(({ storeId }) => followedStoreIds.includes(storeId));
        const expected = [...followed, ...inArea.filter((reel) => !followed.includes(reel))];

        const ids = await readFeedIds(createMemoryReelReader(reels).readReels, {
          area: AREA,
          followedStoreIds,
        });

        expect(ids).toEqual(expected.map(({ id }) => id));
      },
    ),
    { numRuns: 40 },
  ));

it('queries a followed store in a corner of the bounding box once', async () => {
  const readReels = jest.fn(
    createMemoryReelReader(buildReels([4.9], Array(200).fill(0))).readReels,
  );

  await readFeedIds(readReels, { area: AREA, followedStoreIds: ['store0'] });

  expect(readReels.mock.calls.filter(([filter]) => 'storeIds' in filter)).toHaveLength(1);
});

it('reads no reel of the followed stores that are far from the area', async () => {
  const storeIndexes = Array.from({ length: 300 }, (_, index) => index);
  const { readReels, readCounts } = createMemoryReelReader(
    buildReels(Array(300).fill(50), storeIndexes),
  );
  const followedStoreIds = storeIndexes.map((index) => `store${index}`);

  await readFeedIds(readReels, { area: AREA, followedStoreIds });

  // An empty result is billed as one read.
  expect(new Set(readCounts)).toEqual(new Set([1]));
});

it('ends a page at the round limit when the newest reels are just outside the area', async () => {
  const { readReels, readCounts } = createMemoryReelReader(buildReels([3.54], Array(500).fill(0)));
  const scope = { area: AREA, followedStoreIds: [] };

  const page = await findFeedPage(readReels, scope, createFeedCursor(scope, MAX_FILTER_SIZE));

  expect(readCounts).toHaveLength(MAX_ROUND_COUNT);
  expect(page).toEqual({ items: [], nextCursor: expect.any(Array) });
});
