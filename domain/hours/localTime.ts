import { WEEKDAYS } from './weeklyHours';

export interface LocalTime {
  /** 0 is Monday. */
  dayIndex: number;
  /** Minutes since midnight. */
  minute: number;
}

/** Constructing a formatter is slow on Hermes, and a list asks for the same zone in every row. */
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat | null>();

function createFormatter(timeZone: string): Intl.DateTimeFormat | null {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      weekday: 'short',
      hour: 'numeric',
      minute: '2-digit',
      hour12: false,
    });
  } catch {
    return null;
  }
}

/** Returns the wall-clock time in `timeZone`, or `null` for a zone that the device lacks. */
export function getLocalTime(timeZone: string, now: Date): LocalTime | null {
  if (!formattersByTimeZone.has(timeZone)) {
    formattersByTimeZone.set(timeZone, createFormatter(timeZone));
  }
  const text = formattersByTimeZone.get(timeZone)?.format(now) ?? '';

  // Engines differ in punctuation, write midnight as 0 or 24, and on iOS may follow the
  // device's 12-hour setting whatever `hour12` says.
  const dayIndex = WEEKDAYS.findIndex((day) => text.includes(day));
  const [, hours, minutes, dayPeriod] = /(\d{1,2}):(\d{2})\s*([AP]M)?/.exec(text) ?? [];
  if (dayIndex === -1 || hours === undefined) return null;
  const hour = dayPeriod
    ? (Number(hours) % 12) + (dayPeriod === 'PM' ? 12 : 0)
    : Number(hours) % 24;
  return { dayIndex, minute: hour * 60 + Number(minutes) };
}
