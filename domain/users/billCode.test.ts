import { applyBillCodeInput, findInvalidCharacter, normalizeBillCode } from './billCode';

describe('normalizeBillCode', () => {
  it.each(['k7m4xq', ' K7M 4XQ\n', 'k7m-4xq', 'Ｋ７Ｍ４ＸＱ'])('reads %j as K7M4XQ', (text) => {
    expect(normalizeBillCode(text)).toBe('K7M4XQ');
  });
});

describe('applyBillCodeInput', () => {
  it.each([
    ['a typed character', 'K7', 'K7m', 'K7M'],
    ['a seventh character', 'K7M4XQ', 'K7M4XQA', 'K7M4XQ'],
    ['a code pasted after another', '333333', '333333k7m 4xq', 'K7M4XQ'],
  ])('handles %s', (_title, code, text, expected) => {
    expect(applyBillCodeInput(code, text)).toBe(expected);
  });
});

describe('findInvalidCharacter', () => {
  it('finds a look-alike that no code contains', () => {
    expect(findInvalidCharacter('K7O4')).toBe('O');
  });
});
