import fc from 'fast-check';

import { PRODUCT_TITLE_MAX_LENGTH } from './product';
import { buildExactKey, buildQueryKeys, buildSearchKeys } from './searchKeys';

function isMatch(title: string, text: string): boolean {
  const searchKeys = buildSearchKeys(title);
  return buildQueryKeys(text).every((key) => Object.hasOwn(searchKeys, key));
}

describe('search keys', () => {
  it.each([
    ['Blue running shoes', 'shoe BLUE'],
    ['Blue running shoes', 'runni'],
    ['Payment book', 'pay'],
    ['Cherry tart', 'cherries'],
    ['Café au lait', 'cafe'],
    ['तूर दाल', 'दाल'],
  ])('match "%s" with "%s"', (title, text) => {
    expect(isMatch(title, text)).toBe(true);
  });

  it('require every word', () => {
    expect(isMatch('Blue running shoes', 'red shoes')).toBe(false);
  });

  it('match any title with itself, exactly', () => {
    const titles = fc.string({ unit: 'grapheme', maxLength: PRODUCT_TITLE_MAX_LENGTH });
    fc.assert(
      fc.property(titles, (title) => {
        const expectedKeys = [buildExactKey(title), ...buildQueryKeys(title)];
        expect(Object.keys(buildSearchKeys(title))).toEqual(expect.arrayContaining(expectedKeys));
      }),
    );
  });
});
