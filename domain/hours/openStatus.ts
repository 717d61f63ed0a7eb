import { findInterval, type Interval, mergeIntervals } from '@/domain/geo/intervals';

import { getLocalTime, type LocalTime } from './localTime';
import { MINUTES_PER_DAY, parseWeeklyHours, WEEKDAYS, type WeeklyHours } from './weeklyHours';

const MINUTES_PER_WEEK = WEEKDAYS.length * MINUTES_PER_DAY;

export interface StatusChange extends LocalTime {
  minutesUntil: number;
}

export interface OpenStatus {
  isOpen: boolean;
  /** `null` for a store that is always open or always closed. */
  nextChange: StatusChange | null;
}

/** Returns minutes since Monday 00:00. The adjacent weeks carry periods across Sunday night. */
function getOpenIntervals(week: WeeklyHours): Interval[] {
  const intervals = week.flatMap((periods, dayIndex) =>
    periods.map(({ openMinute, closeMinute }) => ({
      start: dayIndex * MINUTES_PER_DAY + openMinute,
      end: (dayIndex + (closeMinute > openMinute ? 0 : 1)) * MINUTES_PER_DAY + closeMinute,
    })),
  );
  return mergeIntervals(
    [-MINUTES_PER_WEEK, 0, MINUTES_PER_WEEK].flatMap((offset) =>
      intervals.map(({ start, end }) => ({ start: start + offset, end: end + offset })),
    ),
  );
}

/** Returns `null` when `hours` or `timeZone` cannot be interpreted. */
export function getOpenStatus(hours: string, timeZone: string, now: Date): OpenStatus | null {
  const week = parseWeeklyHours(hours);
  const localTime = week && getLocalTime(timeZone, now);
  if (!week || !localTime) return null;

  const weekMinute = localTime.dayIndex * MINUTES_PER_DAY + localTime.minute;
  const intervals = getOpenIntervals(week);
  const currentInterval = findInterval(intervals, weekMinute);
  const isOpen = currentInterval !== undefined;
  const changeMinute =
    currentInterval?.end ?? intervals.find(({ start }) => start > weekMinute)?.start ?? Infinity;
  if (changeMinute - weekMinute > MINUTES_PER_WEEK) return { isOpen, nextChange: null };

  const dayNumber = Math.floor(changeMinute / MINUTES_PER_DAY);
  const nextChange = {
    dayIndex: dayNumber % WEEKDAYS.length,
    minute: changeMinute % MINUTES_PER_DAY,
    minutesUntil: changeMinute - weekMinute,
  };
  return { isOpen, nextChange };
}

/** Returns `null`, which claims neither open nor closed, for hours that are not weekly syntax. */
export function isStoreOpen(hours: string, timeZone: string, now: Date): boolean | null {
  return getOpenStatus(hours, timeZone, now)?.isOpen ?? null;
}
