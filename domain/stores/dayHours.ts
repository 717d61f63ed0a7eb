import { MINUTES_PER_DAY, type OpeningPeriod } from '@/domain/hours/weeklyHours';
import type { RefusalReason } from '@/domain/refusalReasons';

/** A week with this many periods on every day still fits `STORE_HOURS_MAX_LENGTH`. */
export const MAX_PERIODS_PER_DAY = 3;

export const DEFAULT_PERIOD: OpeningPeriod = { openMinute: 9 * 60, closeMinute: 18 * 60 };
export const ALL_DAY_PERIOD: OpeningPeriod = { openMinute: 0, closeMinute: MINUTES_PER_DAY };

const NEXT_PERIOD_GAP_MINUTES = 60;
const NEXT_PERIOD_LENGTH_MINUTES = 180;

export function isAllDay({ openMinute, closeMinute }: OpeningPeriod): boolean {
  return closeMinute - openMinute === MINUTES_PER_DAY;
}

export function isOvernight({ openMinute, closeMinute }: OpeningPeriod): boolean {
  return closeMinute > 0 && closeMinute < openMinute;
}

function sortPeriods(periods: OpeningPeriod[]): OpeningPeriod[] {
  return [...periods].sort((first, second) => first.openMinute - second.openMinute);
}

/** Adds a period that starts after a break, for the owner to adjust. */
export function appendPeriod(periods: OpeningPeriod[]): OpeningPeriod[] {
  const openMinute = (periods.at(-1) ?? DEFAULT_PERIOD).closeMinute + NEXT_PERIOD_GAP_MINUTES;
  const period = {
    openMinute: openMinute % MINUTES_PER_DAY,
    closeMinute: (openMinute + NEXT_PERIOD_LENGTH_MINUTES) % MINUTES_PER_DAY,
  };
  return [...periods, period];
}

/** Returns the refusal reason for one day's periods, or `null` if they are valid. */
export function findPeriodsError(periods: OpeningPeriod[]): RefusalReason | null {
  if (periods.some((period) => period.openMinute === period.closeMinute)) return 'period_empty';
  const hasOverlap = sortPeriods(periods).some(({ openMinute, closeMinute }, index, sorted) => {
    const endMinute = closeMinute > openMinute ? closeMinute : closeMinute + MINUTES_PER_DAY;
    return endMinute > (sorted[index + 1]?.openMinute ?? Infinity);
  });
  return hasOverlap ? 'periods_overlap' : null;
}
