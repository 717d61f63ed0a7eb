import fc from 'fast-check';

import { formatWeeklyHours, MINUTES_PER_DAY, parseWeeklyHours } from './weeklyHours';

const periodArbitrary = fc.record(
  {
    openMinute: fc.integer({ min: 0, max: MINUTES_PER_DAY - 1 }),
    closeMinute: fc.integer({ min: 0, max: MINUTES_PER_DAY }),
  },
  { noNullPrototype: true },
);
const weekArbitrary = fc.array(fc.array(periodArbitrary, { maxLength: 3 }), {
  minLength: 7,
  maxLength: 7,
});

describe('formatWeeklyHours', () => {
  it('groups consecutive days with the same periods', () => {
    const weekday = [{ openMinute: 540, closeMinute: 1260 }];

    const text = formatWeeklyHours([weekday, weekday, weekday, weekday, weekday, [], weekday]);

    expect(text).toBe('Mo-Fr 09:00-21:00; Sa off; Su 09:00-21:00');
  });

  it('writes text that parses back to the same week', () => {
    fc.assert(
      fc.property(weekArbitrary, (week) => {
        expect(parseWeeklyHours(formatWeeklyHours(week))).toEqual(week);
      }),
    );
  });
});
