import { refineQuery } from './refineQuery';
import type { SearchQuery } from './searchQuery';

const TYPED_QUERY: SearchQuery = { category: null, keywords: ['tap'], priceMax: 500, type: null };

describe('refineQuery', () => {
  it("takes the model's keywords", () => {
    const { keywords } = refineQuery(TYPED_QUERY, { ...TYPED_QUERY, keywords: ['Tap repair'] });

    expect(keywords).toEqual(['tap', 'repair']);
  });

  it('keeps the typed keywords when the model returns none that can be searched', () => {
    expect(refineQuery(TYPED_QUERY, { ...TYPED_QUERY, keywords: ['?'] }).keywords).toEqual(['tap']);
  });

  it("drops a filter phrase from the model's keywords", () => {
    const interpretation = { ...TYPED_QUERY, keywords: ['plumber', 'open now'] };

    expect(refineQuery(TYPED_QUERY, interpretation).keywords).toEqual(['plumber']);
  });

  it('keeps the price ceiling that the text states', () => {
    expect(refineQuery(TYPED_QUERY, { ...TYPED_QUERY, priceMax: 50 }).priceMax).toBe(500);
  });
});
