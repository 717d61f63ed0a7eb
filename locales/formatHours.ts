import { DAY_MS, MINUTE_MS } from '@/domain/time/durations';

import { formatDate } from './format';

const REFERENCE_MONDAY = Date.UTC(2024, 0, 1);

/** Formats minutes since midnight as the device does: "9 pm", "8:30 pm" or "21:00". */
export function formatMinuteOfDay(minute: number): string {
  return formatDate(REFERENCE_MONDAY + minute * MINUTE_MS, {
    hour: 'numeric',
    minute: '2-digit',
    timeZone: 'UTC',
  }).replace(/:00(?=\s[ap]m$)/i, '');
}

/** `dayIndex` 0 is Monday. */
export function formatWeekday(dayIndex: number, weekday: 'short' | 'long' = 'short'): string {
  return formatDate(REFERENCE_MONDAY + dayIndex * DAY_MS, { weekday, timeZone: 'UTC' });
}
