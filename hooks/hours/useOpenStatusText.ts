import { getOpenStatus, type OpenStatus } from '@/domain/hours/openStatus';
import { MINUTES_PER_DAY } from '@/domain/hours/weeklyHours';
import { useNow } from '@/hooks/core/useNow';
import { formatMinuteOfDay, formatWeekday } from '@/locales/formatHours';
import { i18n } from '@/locales/i18n';

interface OpenStatusText {
  isOpen: boolean;
  state: string;
  /** Follows `state` directly, so it starts with its own separator. */
  detail: string;
}

function formatNextChange({ isOpen, nextChange }: OpenStatus): string {
  if (!nextChange) return isOpen ? i18n.t('discover.hours.allDay') : '';
  const clockTime = formatMinuteOfDay(nextChange.minute);
  const time =
    nextChange.minutesUntil < MINUTES_PER_DAY
      ? clockTime
      : `${formatWeekday(nextChange.dayIndex)} ${clockTime}`;
  return i18n.t(isOpen ? 'discover.hours.until' : 'discover.hours.opens', { time });
}

/** Returns the current status in words, or `null` for hours that cannot be interpreted. */
export function useOpenStatusText(hours: string, timeZone: string): OpenStatusText | null {
  const status = getOpenStatus(hours, timeZone, new Date(useNow()));
  if (!status) return null;
  return {
    isOpen: status.isOpen,
    state: i18n.t(status.isOpen ? 'discover.hours.open' : 'discover.hours.closed'),
    detail: formatNextChange(status),
  };
}
