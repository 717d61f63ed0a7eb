import fc from 'fast-check';

import { formatWeeklyHours, MINUTES_PER_DAY, type OpeningPeriod } from '@/domain/hours/weeklyHours';

import { ALL_DAY_PERIOD, findPeriodsError, MAX_PERIODS_PER_DAY } from './dayHours';
import { STORE_HOURS_MAX_LENGTH } from './store';

function buildPeriod(openHour: number, closeHour: number): OpeningPeriod {
  return { openMinute: openHour * 60, closeMinute: closeHour * 60 };
}

describe('findPeriodsError', () => {
  it.each([
    ['a closed day', []],
    ['a whole day', [ALL_DAY_PERIOD]],
    ['split shifts in any order', [buildPeriod(14, 18), buildPeriod(9, 13)]],
    ['a last shift that runs overnight', [buildPeriod(12, 15), buildPeriod(18, 2)]],
  ])('accepts %s', (_description, periods) => {
    expect(findPeriodsError(periods)).toBeNull();
  });

  it.each([
    ['overlapping shifts', [buildPeriod(9, 15), buildPeriod(14, 18)], 'periods_overlap'],
    [
      'a shift inside an overnight one',
      [buildPeriod(18, 2), buildPeriod(20, 22)],
      'periods_overlap',
    ],
    ['a shift that closes when it opens', [buildPeriod(9, 9)], 'period_empty'],
  ])('refuses %s', (_description, periods, reason) => {
    expect(findPeriodsError(periods)).toBe(reason);
  });
});

describe('a week from the editor', () => {
  const minuteArbitrary = fc.nat(MINUTES_PER_DAY - 1);
  const periodArbitrary = fc.record({ openMinute: minuteArbitrary, closeMinute: minuteArbitrary });
  const dayArbitrary = fc.array(periodArbitrary, { maxLength: MAX_PERIODS_PER_DAY });

  it('fits the stored field', () => {
    fc.assert(
      fc.property(fc.array(dayArbitrary, { minLength: 7, maxLength: 7 }), (week) => {
        expect(formatWeeklyHours(week).length).toBeLessThanOrEqual(STORE_HOURS_MAX_LENGTH);
      }),
    );
  });
});
