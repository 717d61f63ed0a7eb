import { dehydrate, QueryClient, type QueryKey } from '@tanstack/react-query';

import { billKeys } from '@/api/bills/billKeys';
import { PERSISTED_QUERY_OPTIONS, startQueryPersistence } from '@/api/core/queryPersistence';
import { nearbyStoreKeys } from '@/api/discover/nearbyStores';
import { reactionKeys } from '@/api/reactions/reactions';
import { storeKeys } from '@/api/stores/store';
import { userKeys } from '@/api/users/profile';
import { BILL_MAX_ITEM_COUNT, ITEM_NAME_MAX_LENGTH } from '@/domain/bills/bill';
import { buildStoreListing } from '@/domain/listings/buildListing';
import { DAY_MS } from '@/domain/time/durations';
import { buildBill, buildSpendingSummary } from '@/tests/support/builders/bill';
import { buildStore } from '@/tests/support/builders/store';
import { buildUser } from '@/tests/support/builders/user';

import { PERSISTED_DATA_FORMATS } from './persistedDataFormats';

const BILLS_KEY = billKeys.newest({ party: 'userId', partyId: 'shopper', filter: null });
const ISSUED_BILLS_KEY = billKeys.newest({ party: 'storeId', partyId: 'store', filter: null });
const PROFILE_KEY = userKeys.profile('shopper');
const SAVED_KEY = reactionKeys.savedList(null);

const store = buildStore();
const billPage = { items: Array(3).fill(buildBill()), nextCursor: null };
const storeList = { area: { center: store, radiusKm: 5 }, stores: [store], loadedAt: 1 };

let storedText: string | null;

function buildSavedPages(pageCount: number) {
  const listing = buildStoreListing(store);
  const item = { id: listing.id, type: 'store', sourceId: store.id, savedAt: 1, listing };
  const page = { items: Array(20).fill(item), nextCursor: null };
  return { pages: Array(pageCount).fill(page), pageParams: Array(pageCount).fill(null) };
}

/** Lets the throttled write finish, then returns the client of a new app launch. */
async function startClient(): Promise<QueryClient> {
  await jest.advanceTimersByTimeAsync(5000);
  const queryClient = new QueryClient();
  const storage = {
    getItem: () => storedText,
    setItem: (_key: string, text: string) => (storedText = text),
    removeItem: () => void (storedText = null),
  };
  await startQueryPersistence(queryClient, storage, PERSISTED_DATA_FORMATS);
  return queryClient;
}

function loadQuery(queryClient: QueryClient, queryKey: QueryKey, data: unknown): Promise<void> {
  return queryClient.prefetchQuery({ ...PERSISTED_QUERY_OPTIONS, queryKey, queryFn: () => data });
}

beforeEach(() => {
  jest.useFakeTimers();
  storedText = null;
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe('the persisted cache', () => {
  it.each([
    ['the profile', PROFILE_KEY, buildUser()],
    ['the owned store', storeKeys.owned('store'), store],
    ['bills', BILLS_KEY, billPage],
    ['recent totals', billKeys.recentSummaries('shopper'), [buildSpendingSummary('2026-02', [{}])]],
    ['an old total', billKeys.monthSummary('shopper', '2020-02'), []],
    ['the Discover list', nearbyStoreKeys.lastList, storeList],
    ['saved items', SAVED_KEY, buildSavedPages(2)],
  ])('restores %s', async (_name, queryKey, data) => {
    await loadQuery(await startClient(), queryKey, data);

    expect((await startClient()).getQueryData(queryKey)).toEqual(data);
  });

  it('keeps 3 bills, without the error, after a refresh that fails', async () => {
    const queryClient = await startClient();
    await loadQuery(queryClient, BILLS_KEY, billPage);
    await queryClient.prefetchQuery({
      ...PERSISTED_QUERY_OPTIONS,
      queryKey: BILLS_KEY,
      queryFn: () => Promise.reject(new Error('Unreachable')),
    });
    await loadQuery(queryClient, PROFILE_KEY, buildUser());

    const state = (await startClient()).getQueryState(BILLS_KEY);

    expect(state).toMatchObject({ data: billPage, status: 'success', error: null });
  });

  it('keeps a query that no screen has used for 30 days, with its timestamp', async () => {
    await loadQuery(await startClient(), BILLS_KEY, billPage);
    const dataUpdatedAt = Date.now();
    const idleClient = await startClient();
    await jest.advanceTimersByTimeAsync(30 * DAY_MS);
    await loadQuery(idleClient, PROFILE_KEY, buildUser());
    await jest.advanceTimersByTimeAsync(30 * DAY_MS);

    const state = (await startClient()).getQueryState(BILLS_KEY);

    expect(state).toMatchObject({ data: billPage, dataUpdatedAt });
  });

  it.each([
    '{"buster":"1","timest',
    'null',
    '[]',
    '{"buster":"1","timestamp":1,"queries":7}',
    '{"buster":"1","timestamp":1,"queries":[null]}',
    '{"buster":"0","timestamp":1,"queries":[]}',
  ])('drops the text %s', async (text) => {
    jest.spyOn(console, 'warn').mockReturnValue();
    jest.spyOn(console, 'error').mockReturnValue();
    storedText = text;

    const queryClient = await startClient();

    expect([dehydrate(queryClient).queries, storedText]).toEqual([[], null]);
  });

  it('drops only the query whose data has the wrong shape', async () => {
    const queryClient = await startClient();
    await loadQuery(queryClient, BILLS_KEY, { items: [{ id: 'bill' }], nextCursor: null });
    await loadQuery(queryClient, PROFILE_KEY, buildUser());

    const { queries } = dehydrate(await startClient());

    expect(queries.map(({ queryKey }) => queryKey)).toEqual([PROFILE_KEY]);
  });

  it('stays under 2 MB with the largest bills, and keeps the other lists', async () => {
    const item = { name: 'क'.repeat(ITEM_NAME_MAX_LENGTH), qty: 1, unitPrice: 1 };
    const bill = buildBill({ items: Array(BILL_MAX_ITEM_COUNT).fill(item) });
    const page = { items: Array(30).fill(bill), nextCursor: null };
    const queryClient = await startClient();
    await loadQuery(queryClient, BILLS_KEY, page);
    await loadQuery(queryClient, ISSUED_BILLS_KEY, page);
    await loadQuery(queryClient, nearbyStoreKeys.lastList, storeList);
    await loadQuery(queryClient, SAVED_KEY, buildSavedPages(250));

    const restoredClient = await startClient();

    expect(Buffer.byteLength(storedText ?? '')).toBeLessThan(2_000_000);
    expect(restoredClient.getQueryData(BILLS_KEY)).toHaveProperty('items.length', 9);
    expect(restoredClient.getQueryData(SAVED_KEY)).toEqual(buildSavedPages(5));
    expect(restoredClient.getQueryData(nearbyStoreKeys.lastList)).toEqual(storeList);
  });

  it('stays under 2 MB with any number of queries, and keeps the profile', async () => {
    const summary = buildSpendingSummary('2020-02', [{ storeName: 'x'.repeat(100_000) }]);
    const queryClient = await startClient();
    for (let year = 2000; year < 2030; year++) {
      await loadQuery(queryClient, billKeys.monthSummary('shopper', `${year}-02`), [summary]);
    }
    await loadQuery(queryClient, PROFILE_KEY, buildUser());

    const restoredClient = await startClient();

    expect(Buffer.byteLength(storedText ?? '')).toBeLessThan(2_000_000);
    expect(restoredClient.getQueryData(PROFILE_KEY)).toBeDefined();
  });

  it('does not grow with 5,000 older bills, or with the areas that were visited', async () => {
    const queryClient = await startClient();
    const scope = { party: 'userId', partyId: 'shopper', filter: null } as const;
    const page = { items: Array(5000).fill(buildBill()), nextCursor: null };
    const filters = { category: null, isOpenNow: false };
    await loadQuery(queryClient, billKeys.older(scope, 5000), page);
    await loadQuery(queryClient, nearbyStoreKeys.list(storeList.area, filters), storeList);
    await loadQuery(queryClient, BILLS_KEY, billPage);

    const { queries } = dehydrate(await startClient());

    expect(queries.map(({ queryKey }) => queryKey)).toEqual([BILLS_KEY]);
  });
});
