export const MINUTES_PER_DAY = 24 * 60;

/** OpenStreetMap's day names. A day's index in this list is its `dayIndex` everywhere. */
export const WEEKDAYS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'] as const;

/** Minutes since midnight. A `closeMinute` at or before `openMinute` is on the next day. */
export interface OpeningPeriod {
  openMinute: number;
  closeMinute: number;
}

/** The periods of each of the seven days, Monday first. A closed day has none. */
export type WeeklyHours = OpeningPeriod[][];

const DAY = `(?:${WEEKDAYS.join('|').toLowerCase()})`;
const DAYS = `${DAY}(?:-${DAY})?(?:,${DAY}(?:-${DAY})?)*`;
const PERIOD = String.raw`\d{1,2}:[0-5]\d-\d{1,2}:[0-5]\d`;
const RULE_PATTERN = new RegExp(`^(?:(${DAYS}) )?(off|closed|${PERIOD}(?:,${PERIOD})*)$`);
/** A comma between a time and a day starts a rule that adds to the earlier ones. */
const ADDITIONAL_RULE_PATTERN = new RegExp(String.raw`(\d|off|closed),(?=${DAY})`, 'g');

interface Rule {
  dayIndexes: number[];
  periods: OpeningPeriod[];
}

function parseDays(text: string): number[] {
  return text.split(',').flatMap((range) => {
    const [first = 0, last = first] = range
      .split('-')
      .map((name) => WEEKDAYS.findIndex((day) => day.toLowerCase() === name));
    const dayCount = ((last - first + WEEKDAYS.length) % WEEKDAYS.length) + 1;
    return Array.from({ length: dayCount }, (_, offset) => (first + offset) % WEEKDAYS.length);
  });
}

function parseMinute(time: string): number {
  const [hours = 0, minutes = 0] = time.split(':').map(Number);
  return hours * 60 + minutes;
}

function parsePeriod(text: string): OpeningPeriod | null {
  const [openTime = '', closeTime = ''] = text.split('-');
  const openMinute = parseMinute(openTime);
  const closeMinute = parseMinute(closeTime);
  // "9:00-5:30" more likely ends in the afternoon than on the next morning.
  const isAmbiguous = closeMinute <= openMinute && /^\d:/.test(closeTime);
  if (isAmbiguous || openMinute >= MINUTES_PER_DAY || closeMinute > MINUTES_PER_DAY) return null;
  return { openMinute, closeMinute };
}

function parseRule(text: string): Rule | null {
  const [, days = 'mo-su', times] = RULE_PATTERN.exec(text) ?? [];
  if (times === undefined) return null;
  const periods = /^\d/.test(times) ? times.split(',').map(parsePeriod) : [];
  if (!periods.every((period) => period !== null)) return null;
  return { dayIndexes: parseDays(days), periods };
}

/** Parses OpenStreetMap's weekly syntax. Returns `null` for empty text and any other text. */
export function parseWeeklyHours(text: string): WeeklyHours | null {
  const ruleGroups = text
    .toLowerCase()
    .replace(/^\s*24\/7/, '00:00-24:00')
    .replace(/[–—]/g, '-')
    .replace(/\s+/g, ' ')
    .replace(/ ?([-,;]) ?/g, '$1')
    .trim()
    .split(';')
    .filter((group) => group !== '');

  const week: (OpeningPeriod[] | undefined)[] = WEEKDAYS.map(() => undefined);
  for (const group of ruleGroups) {
    const rules = group.replace(ADDITIONAL_RULE_PATTERN, '$1;').split(';').map(parseRule);
    for (const [ruleIndex, rule] of rules.entries()) {
      if (!rule) return null;
      const isAdditional = ruleIndex > 0 && rule.periods.length > 0;
      for (const dayIndex of rule.dayIndexes) {
        week[dayIndex] = [...(isAdditional ? (week[dayIndex] ?? []) : []), ...rule.periods];
      }
    }
  }
  // "Su off" alone says nothing about the other days.
  const isIncomplete = week.includes(undefined) && !week.some((periods) => periods?.length);
  return isIncomplete ? null : week.map((periods) => periods ?? []);
}

function formatMinute(minute: number): string {
  return [Math.floor(minute / 60), minute % 60]
    .map((value) => String(value).padStart(2, '0'))
    .join(':');
}

function formatPeriods(periods: OpeningPeriod[]): string {
  if (periods.length === 0) return 'off';
  return periods
    .map(
      ({ openMinute, closeMinute }) => `${formatMinute(openMinute)}-${formatMinute(closeMinute)}`,
    )
    .join(',');
}

/** Writes the stored form, such as `Mo-Fr 09:00-21:00; Sa-Su off`. */
export function formatWeeklyHours(week: WeeklyHours): string {
  const dayTexts = week.map(formatPeriods);
  const rules: string[] = [];
  let firstIndex = 0;
  for (const [dayIndex, dayText] of dayTexts.entries()) {
    if (dayTexts[dayIndex + 1] === dayText) continue;
    const lastDay = dayIndex > firstIndex ? `-${WEEKDAYS[dayIndex]}` : '';
    rules.push(`${WEEKDAYS[firstIndex]}${lastDay} ${dayText}`);
    firstIndex = dayIndex + 1;
  }
  return rules.join('; ');
}
