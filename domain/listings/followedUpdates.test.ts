import fc from 'fast-check';

import { splitIntoChunks } from '@/domain/collections/chunk';
import { DAY_MS } from '@/domain/time/durations';
import { buildOffer } from '@/tests/support/builders/offer';
import { buildProduct } from '@/tests/support/builders/product';
import { buildStore } from '@/tests/support/builders/store';

import { buildOfferListing, buildProductListing } from './buildListing';
import { findFollowedUpdates, UPDATE_COUNT, type UpdateReader } from './followedUpdates';
import type { Listing } from './listing';

const NOW = 100 * DAY_MS;

function buildUpdate(storeId: string, ageMs: number): Listing {
  const product = buildProduct({ id: `age${ageMs}`, createdAt: NOW - ageMs });
  return buildProductListing(product, buildStore({ id: storeId }));
}

function buildExpiredOffer(storeId: string, ageMs: number): Listing {
  const createdAt = NOW - ageMs;
  const offer = buildOffer({ id: `age${ageMs}`, createdAt, startsAt: createdAt, endsAt: NOW });
  return buildOfferListing(offer, buildStore({ id: storeId }));
}

function sortNewestFirst(listings: Listing[]): Listing[] {
  return [...listings].sort((a, b) => b.createdAt - a.createdAt);
}

function createReader(listings: Listing[]): UpdateReader<number> {
  return async ({ storeIds, cursor, pageSize, publishedAfter }) => {
    const items = sortNewestFirst(listings)
      .filter(({ storeId }) => storeIds.includes(storeId))
      .filter(({ createdAt }) => createdAt > publishedAfter && createdAt < (cursor ?? Infinity))
      .slice(0, pageSize);
    return { items, nextCursor: items[pageSize - 1]?.createdAt ?? null };
  };
}

function buildRange<T>(count: number, buildItem: (index: number) => T): T[] {
  return Array.from({ length: count }, (_, index) => buildItem(index));
}

describe('findFollowedUpdates', () => {
  it("returns the newest of each store's three newest, for any distribution over chunks", async () => {
    const storeIds = buildRange(12, (index) => `store${index}`);
    const authors = fc.array(fc.constantFrom(...storeIds), { maxLength: 80, size: 'max' });

    await fc.assert(
      fc.asyncProperty(authors, fc.integer({ min: 1, max: 12 }), async (authorIds, chunkSize) => {
        const listings = authorIds.map(buildUpdate);
        const chunks = splitIntoChunks(storeIds, chunkSize);

        const updates = await findFollowedUpdates(createReader(listings), chunks, NOW);

        const eligible = storeIds.flatMap((id) =>
          listings.filter(({ storeId }) => storeId === id).slice(0, 3),
        );
        expect(updates).toEqual(sortNewestFirst(eligible).slice(0, UPDATE_COUNT));
      }),
    );
  });

  it("skips the rest of one store's large import without reading it", async () => {
    const listings = [
      ...buildRange(500, (age) => buildUpdate('large', age)),
      buildUpdate('small', 900),
    ];
    const readUpdates = jest.fn(createReader(listings));

    const updates = await findFollowedUpdates(readUpdates, [['large', 'small']], NOW);

    expect(updates.map(({ storeId }) => storeId)).toEqual([...Array(5).fill('large'), 'small']);
    expect(readUpdates).toHaveBeenCalledTimes(2);
  });

  it('continues only the chunk that holds the newest listings', async () => {
    const storeIds = buildRange(300, (index) => `store${index}`);
    const readUpdates = jest.fn(createReader(storeIds.map(buildUpdate)));
    const chunks = splitIntoChunks(storeIds, 30);

    await findFollowedUpdates(readUpdates, chunks, NOW);

    expect(readUpdates).toHaveBeenCalledTimes(chunks.length + 1);
  });

  it('reads past expired offers', async () => {
    const product = buildUpdate('store', 900);
    const listings = [...buildRange(25, (age) => buildExpiredOffer('store', age)), product];

    expect(await findFollowedUpdates(createReader(listings), [['store']], NOW)).toEqual([product]);
  });

  it('reads nothing for a user who follows no store', async () => {
    const readUpdates = jest.fn(createReader([]));

    await findFollowedUpdates(readUpdates, [], NOW);

    expect(readUpdates).not.toHaveBeenCalled();
  });
});
