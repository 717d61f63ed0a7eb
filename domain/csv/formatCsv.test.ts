import { formatCsv } from './formatCsv';

describe('formatCsv', () => {
  it.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1\n+1'])('escapes the formula %j', (text) => {
    expect(formatCsv([[text]])).toBe(`\ufeff"'${text}"`);
  });

  it('leaves a negative number a number', () => {
    expect(formatCsv([[-5, null, 'Tea']])).toBe('\ufeff-5,,Tea');
  });
});
