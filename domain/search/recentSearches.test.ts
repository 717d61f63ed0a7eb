import { addRecentSearch } from './recentSearches';

describe('addRecentSearch', () => {
  it('moves a repeated search to the front', () => {
    expect(addRecentSearch(['cake', 'mug'], 'Mug')).toEqual(['Mug', 'cake']);
  });

  it('keeps the newest eight', () => {
    expect(addRecentSearch([...'12345678'], '0')).toEqual([...'01234567']);
  });
});
