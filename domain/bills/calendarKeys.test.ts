import { getDayKey, getMonthKey, listMonthKeys } from './calendarKeys';

describe('getMonthKey', () => {
  it.each([
    ['2026-01-31T19:00Z', 'Asia/Kolkata', '2026-02'],
    ['2026-01-31T18:29Z', 'Asia/Kolkata', '2026-01'],
    ['2026-01-01T03:00Z', 'America/Los_Angeles', '2025-12'],
  ])('maps %s in %s to %s', (time, timeZone, expected) => {
    expect(getMonthKey(new Date(time), timeZone)).toBe(expected);
  });
});

describe('getDayKey', () => {
  it('uses the date in the time zone', () => {
    expect(getDayKey(new Date('2026-03-04T12:30Z'), 'Pacific/Auckland')).toBe('2026-03-05');
  });
});

describe('listMonthKeys', () => {
  it('continues across the start of a year', () => {
    expect(listMonthKeys('2026-02', 3)).toEqual(['2025-12', '2026-01', '2026-02']);
  });
});
