import { fireEvent, screen } from '@testing-library/react-native';

import * as searchApi from '@/api/search/search';
import { RefusalError } from '@/domain/refusal';
import type { SearchQuery } from '@/domain/search/searchQuery';
import { pressButton } from '@/tests/support/interactions';
import { openSearchNearStore, submitSearch } from '@/tests/support/searchScreens';
import { FIXED_MODEL_TEXT } from '@/tests/support/testLanguageModel';

const YOGA_QUERY: SearchQuery = { category: null, keywords: ['yoga'], priceMax: null, type: null };

/** Delays the next search's interpretation, and returns the function that delivers it. */
function deferInterpretation(): (query: SearchQuery) => void {
  let resolveQuery: (query: SearchQuery) => void;
  const interpretation = new Promise<SearchQuery>((resolve) => (resolveQuery = resolve));
  jest.spyOn(searchApi, 'fetchInterpretation').mockReturnValueOnce(interpretation);
  return (query) => resolveQuery(query);
}

describe('search', () => {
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
