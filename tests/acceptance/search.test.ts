import { fireEvent, screen } from '@testing-library/react-native';

import * as searchApi from '@/api/search/search';
import { getListingId } from '@/domain/listings/listing';
import { RefusalError } from '@/domain/refusal';
import type { SearchQuery } from '@/domain/search/searchQuery';
import { getAdminFirestore } from '@/tests/support/adminSdk';
import { buildProduct } from '@/tests/support/builders/product';
import { writeDocument } from '@/tests/support/documents';
import { fillField, pressButton } from '@/tests/support/interactions';
import { renderApp } from '@/tests/support/renderApp';
import { FIXED_MODEL_TEXT, HANGING_MODEL_TEXT } from '@/tests/support/testLanguageModel';
import { moveNorth } from '@/tests/support/testLocations';
import { createTestStoreOwner, createTestUser } from '@/tests/support/testUsers';
import { waitUntil } from '@/tests/support/waitUntil';

const FALLBACK_NOTICE = 'AI unavailable · showing keyword matches';
const PRICES = { 'Blue running shoes': 2500, 'Carbon running shoes': 9000, 'Yoga mat': 800 };
const YOGA_QUERY: SearchQuery = { category: null, keywords: ['yoga'], priceMax: null, type: null };

async function openSearchNearStore(): Promise<void> {
  const firestore = getAdminFirestore();
  const { store, location } = await createTestStoreOwner({ name: 'Stride', category: 'fashion' });
  for (const [title, price] of Object.entries(PRICES)) {
    const id = `${store.id}${price}`;
    await writeDocument(
      firestore,
      'products',
      buildProduct({ id, storeId: store.id, title, price }),
    );
    await waitUntil(async () => {
      const listing = await firestore.collection('listings').doc(getListingId('product', id)).get();
      expect(listing.exists).toBe(true);
    });
  }
  const shopper = await createTestUser({ location: moveNorth(location, 1) });
  await renderApp({ signedInAs: shopper, path: '/search' });
}

async function submitSearch(text: string): Promise<void> {
  await fillField('Search nearby', text);
  fireEvent(screen.getByLabelText('Search nearby'), 'submitEditing');
}

/** Delays the next search's interpretation, and returns the function that delivers it. */
function deferInterpretation(): (query: SearchQuery) => void {
  let resolveQuery: (query: SearchQuery) => void;
  const interpretation = new Promise<SearchQuery>((resolve) => (resolveQuery = resolve));
  jest.spyOn(searchApi, 'fetchInterpretation').mockReturnValueOnce(interpretation);
  return (query) => resolveQuery(query);
}

describe('search', () => {
  it('AI search: "running shoes under 3000" shows the product under Products', async () => {
    await openSearchNearStore();

    await submitSearch(FIXED_MODEL_TEXT);

    await screen.findByText('Refined by AI');
    await pressButton('See all Products');
    expect(await screen.findByText('Blue running shoes')).toBeOnTheScreen();
    expect(screen.queryByText('Carbon running shoes')).not.toBeOnTheScreen();
  });

  it('AI fallback: a timeout leaves keyword results with the fallback notice', async () => {
    await openSearchNearStore();

    await submitSearch(HANGING_MODEL_TEXT);

    expect(await screen.findByText(FALLBACK_NOTICE)).toBeOnTheScreen();
    expect(await screen.findByText('Blue running shoes')).toBeOnTheScreen();
  });

  it('shows keyword results first, and only offers to refine a touched list', async () => {
    await openSearchNearStore();
    const deliverQuery = deferInterpretation();
    await submitSearch('shoes');
    fireEvent(await screen.findByText('Blue running shoes'), 'touchStart');

    deliverQuery(YOGA_QUERY);

    await screen.findByRole('button', { name: 'Show refined results' });
    expect(screen.getByText('Blue running shoes')).toBeOnTheScreen();
    await pressButton('Show refined results');
    expect(await screen.findByText('Yoga mat')).toBeOnTheScreen();
  });

  it('offers a retry when only the refined query could match and its read fails', async () => {
    await openSearchNearStore();
    const deliverQuery = deferInterpretation();
    await submitSearch('something to stretch on');
    await screen.findByText(/No matches/);
    const timeout = new RefusalError('timeout', 'The read timed out');
    jest.spyOn(searchApi, 'fetchSearchResult').mockRejectedValueOnce(timeout);

    deliverQuery(YOGA_QUERY);
    await pressButton('Try again');

    expect(await screen.findByText('Yoga mat')).toBeOnTheScreen();
  });

  it('searches for the typed spelling when the user rejects a correction', async () => {
    await openSearchNearStore();
    deferInterpretation();
    await submitSearch('toga');
    await screen.findByText('Yoga mat');

    await pressButton('Search for “toga” instead');

    expect(await screen.findByText(/No matches/)).toBeOnTheScreen();
  });

  it('turns on the filter that the text names', async () => {
    await openSearchNearStore();
    deferInterpretation();

    await submitSearch('shoes in stock');

    expect(await screen.findByRole('button', { name: 'Remove In stock' })).toBeOnTheScreen();
  });

  it('keeps a newer search when the answer to an older one arrives', async () => {
    await openSearchNearStore();
    const deliverOlderQuery = deferInterpretation();
    await submitSearch('something to stretch on');
    await screen.findByText(/No matches/);
    deferInterpretation()({ ...YOGA_QUERY, keywords: ['running', 'shoes'] });
    await submitSearch(FIXED_MODEL_TEXT);
    await screen.findByText('Refined by AI');

    deliverOlderQuery(YOGA_QUERY);

    await pressButton(/^Remove Up to/);
    expect(await screen.findByText('Carbon running shoes')).toBeOnTheScreen();
    expect(screen.queryByText('Yoga mat')).not.toBeOnTheScreen();
  });
});
