import { getOpenStatus, isStoreOpen } from './openStatus';

const DATES = {
  Mo: '2026-01-05',
  We: '2026-01-07',
  Fr: '2026-01-09',
  Sa: '2026-01-10',
  Su: '2026-01-11',
};

function buildUtcDate(day: keyof typeof DATES, time: string): Date {
  return new Date(`${DATES[day]}T${time}:00Z`);
}

describe('isStoreOpen', () => {
  it.each([
    ['Fr 18:00-02:00', 'Sa', '01:00', true],
    ['Fr 18:00-02:00', 'Sa', '02:00', false],
    ['Fr 18:00-02:00', 'Fr', '01:00', false],
    ['Su 22:00-03:00', 'Mo', '00:00', true],
    ['Mo-Fr 09:00-13:00,14:00-18:00', 'Mo', '13:30', false],
    ['Mo-Fr 09:00-13:00,14:00-18:00', 'Mo', '14:00', true],
    ['24/7', 'Su', '03:00', true],
    ['Sa-Mo 10:00-16:00', 'Su', '12:00', true],
    ['Mo-Su 09:00-21:00; We off', 'We', '12:00', false],
    ['Mo-Fr 09:00-18:00; We 09:00-12:00', 'We', '15:00', false],
    ['Mo-Fr 09:00-12:00, We 14:00-18:00', 'We', '10:00', true],
    ['mo - sa 9:30 – 17:30 ;', 'Sa', '09:30', true],
    ['06:30-23:00', 'Su', '22:59', true],
  ] as const)('evaluates "%s" on %s at %s as %s', (hours, day, time, expected) => {
    expect(isStoreOpen(hours, 'UTC', buildUtcDate(day, time))).toBe(expected);
  });

  it.each([
    '',
    'by appointment',
    '9-5pm, Monday-Saturday',
    'Mo-Fr 9:00-5:30',
    'Mo-Fr 09:00-25:00',
    'Mo-Fr 09:00-17:00; PH off',
    'Sa 10:00-17:30 || "on appointment"',
    'Su off',
  ])('makes no claim for "%s"', (hours) => {
    expect(isStoreOpen(hours, 'UTC', buildUtcDate('Mo', '12:00'))).toBeNull();
  });

  it('uses the time zone of the store', () => {
    expect(isStoreOpen('Mo-Su 09:00-21:00', 'Asia/Kolkata', buildUtcDate('Mo', '16:00'))).toBe(
      false,
    );
  });

  it('follows daylight saving time', () => {
    const now = new Date('2026-07-06T08:30:00Z');

    expect(isStoreOpen('Mo 09:00-17:00', 'Europe/London', now)).toBe(true);
  });

  it('makes no claim for an unknown time zone', () => {
    expect(isStoreOpen('24/7', 'Mars/Olympus', new Date())).toBeNull();
  });
});

describe('getOpenStatus', () => {
  it('reports the next opening across the end of the week', () => {
    const status = getOpenStatus('Mo-Fr 09:00-17:00', 'UTC', buildUtcDate('Su', '09:00'));

    expect(status?.nextChange).toEqual({ dayIndex: 0, minute: 540, minutesUntil: 1440 });
  });

  it('reports one closing for periods that meet at midnight', () => {
    const hours = 'Fr 18:00-24:00; Sa 00:00-02:00';

    const status = getOpenStatus(hours, 'UTC', buildUtcDate('Fr', '23:00'));

    expect(status?.nextChange).toMatchObject({ dayIndex: 5, minute: 120 });
  });

  it.each(['24/7', 'Mo-Su off'])('reports no change for "%s"', (hours) => {
    expect(getOpenStatus(hours, 'UTC', buildUtcDate('Su', '23:59'))?.nextChange).toBeNull();
  });
});
