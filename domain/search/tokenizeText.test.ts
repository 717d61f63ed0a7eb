import fc from 'fast-check';

import { tokenizeText } from './tokenizeText';

describe('tokenizeText', () => {
  it.each([
    ['Café', 'cafe'],
    ['Shoes', 'shoe'],
    ['batteries', 'battery'],
    ['knives', 'knife'],
    ['pies', 'pie'],
    ['ties', 'tie'],
    ['Straße', 'strasse'],
    ['İSTANBUL', 'istanbul'],
    ['Men’s', "men's"],
    ['iPhone15', 'iphone 15'],
    ['ＴＶ', 'tv'],
    ['МОЛОКО', 'молоко'],
  ])('gives %s the tokens of %s', (text, equivalentText) => {
    expect(tokenizeText(text)).toEqual(tokenizeText(equivalentText));
  });

  it('keeps the vowel marks of other scripts', () => {
    expect([...tokenizeText('दाल'), ...tokenizeText('दिल')]).toEqual(['दाल', 'दिल']);
  });

  it('drops stop words and punctuation', () => {
    expect(tokenizeText('Salt & pepper, for the table!')).toEqual(['salt', 'pepper', 'tabl']);
  });

  it('never returns an empty token or one that holds a marker of another token kind', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (text) =>
        tokenizeText(text).every((token) => /^[^|^~\s]+$/.test(token)),
      ),
    );
  });
});
