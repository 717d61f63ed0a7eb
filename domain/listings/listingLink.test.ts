import { parseListingLink } from './listingLink';

describe('parseListingLink', () => {
  it.each([
    'shopstroll://offer/abc',
    'shopstroll:///offer/abc/',
    'shopstroll://offer/abc?source=chat/group',
    'exp://127.0.0.1:8081/--/offer/abc',
  ])('finds the offer in %s', (url) => {
    expect(parseListingLink(url)).toEqual({ type: 'offer', sourceId: 'abc' });
  });

  it.each(['shopstroll://', 'shopstroll://bill/abc', 'shopstroll://offer/..'])(
    'returns null for %s',
    (url) => {
      expect(parseListingLink(url)).toBeNull();
    },
  );
});
