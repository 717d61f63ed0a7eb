import fc from 'fast-check';

import { isInCircle } from '@/domain/geo/coordinates';
import { offsetCoordinates } from '@/domain/geo/viewport';
import { buildReelListing } from '@/domain/listings/buildListing';
import type { ReelListing } from '@/domain/listings/listing';
import { buildReel } from '@/tests/support/builders/reel';
import { buildStore } from '@/tests/support/builders/store';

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

/** Returns one reel, newest first, for each of `storeIndexes`. */
function buildReels(distancesKm: number[], storeIndexes: number[]): ReelListing[] {
  const stores = distancesKm.map((distanceKm, index) =>
    buildStore({ id: `store${index}`, ...offsetCoordinates(AREA.center, distanceKm, 0) }),
  );
  return storeIndexes.flatMap((storeIndex, index) => {
    const reel = buildReel({ id: `reel${index}`, createdAt: -index });
    return buildReelListing(reel, stores[storeIndex % stores.length]!) ?? [];
  });
}

function createReader(reels: ReelListing[]): jest.MockedFunction<ReelReader<number>> {
  return jest.fn(async (filter, cursor, pageSize) => {
    const items = reels
      .filter((reel) => reel.createdAt < (cursor ?? Infinity))
      .filter((reel) =>
        'storeIds' in filter
          ? filter.storeIds.includes(reel.storeId)
          : filter.geohashPrefixes.some((prefix) => reel.geohash.startsWith(prefix)),
      )
      .slice(0, pageSize);
    return { items, nextCursor: items[pageSize - 1]?.createdAt ?? null };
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
      fc.array(fc.double({ min: -9, max: 9, noNaN: true }), { minLength: 150, maxLength: 150 }),
      fc.array(fc.nat(149), { maxLength: 400, size: 'max' }),
      fc.constantFrom(0, 1, 30, 31, 100, 150),
      async (distancesKm, storeIndexes, followedCount) => {
        const reels = buildReels(distancesKm, storeIndexes);
        const followedStoreIds = Array.from(
          { length: followedCount },
          (_, index) => `store${index}`,
        );
        const inArea = reels.filter((reel) => isInCircle(reel, AREA));
        const followed = inArea.filter(({ storeId }) => followedStoreIds.includes(storeId));
        const expected = [...followed, ...inArea.filter((reel) => !followed.includes(reel))];

        const ids = await readFeedIds(createReader(reels), { area: AREA, followedStoreIds });

        expect(ids).toEqual(expected.map(({ id }) => id));
      },
    ),
    { numRuns: 40 },
  ));

it('queries a followed store outside the area once, however many reels it has', async () => {
  const readReels = createReader(buildReels([50], Array(200).fill(0)));

  await readFeedIds(readReels, { area: AREA, followedStoreIds: ['store0'] });

  expect(readReels.mock.calls.filter(([filter]) => 'storeIds' in filter)).toHaveLength(1);
});

it('ends a page at the round limit when the newest reels are just outside the area', async () => {
  const readReels = createReader(buildReels([5.001], Array(500).fill(0)));
  const scope = { area: AREA, followedStoreIds: [] };

  const page = await findFeedPage(readReels, scope, createFeedCursor(scope, MAX_FILTER_SIZE));

  expect(readReels).toHaveBeenCalledTimes(MAX_ROUND_COUNT);
  expect(page).toEqual({ items: [], nextCursor: expect.any(Array) });
});
