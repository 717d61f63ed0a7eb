import { findInvalidCharacter, normalizeBillCode } from './billCode';

describe('normalizeBillCode', () => {
  it.each(['k7m4xq', ' K7M 4XQ\n', 'k7m-4xq', 'Ｋ７Ｍ４ＸＱ'])('reads %j as K7M4XQ', (text) => {
    expect(normalizeBillCode(text)).toBe('K7M4XQ');
  });
});

describe('findInvalidCharacter', () => {
  it('finds a look-alike that no code contains', () => {
    expect(findInvalidCharacter('K7O4')).toBe('O');
  });
});
