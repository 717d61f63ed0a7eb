import { buildListingTokens } from './listingTokens';

describe('buildListingTokens', () => {
  it('stays bounded for the longest text of distinct words', () => {
    const words = Array.from({ length: 400 }, (_, index) =>
      [...String(1e6 + index * 7919)].map((digit) => 'bcdfghjklm'[Number(digit)]).join(''),
    );
    const text = { title: words.slice(0, 10).join(' '), description: words.join(' ') };

    const tokens = buildListingTokens({ type: 'store', category: 'food', ...text });

    expect(tokens.length).toBeLessThan(350);
  });

  it('gives a reel no tokens', () => {
    const text = { title: 'Fresh bread', description: '' };

    expect(buildListingTokens({ type: 'reel', category: 'food', ...text })).toEqual([]);
  });
});
