import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { MINUTES_PER_DAY, type OpeningPeriod, type WeeklyHours } from '@/domain/hours/weeklyHours';
import { formatMinuteOfDay, formatWeekday } from '@/locales/formatHours';
import { i18n } from '@/locales/i18n';

function formatPeriod({ openMinute, closeMinute }: OpeningPeriod): string {
  if (closeMinute - openMinute === MINUTES_PER_DAY) return i18n.t('stores.allDay');
  return i18n.t('stores.timeRange', {
    start: formatMinuteOfDay(openMinute),
    end: formatMinuteOfDay(closeMinute),
  });
}

interface WeeklyHoursTableProps {
  week: WeeklyHours;
  /** The `dayIndex` of the row to emphasise. */
  todayIndex?: number;
}

export function WeeklyHoursTable({ week, todayIndex }: WeeklyHoursTableProps): ReactElement {
  return (
    <View className="gap-2">
      {week.map((periods, dayIndex) => {
        const dayName = formatWeekday(dayIndex, 'long');
        const variant = dayIndex === todayIndex ? 'bodyStrong' : 'body';
        const isClosed = periods.length === 0;
        return (
          <View key={dayName} accessible className="flex-row justify-between gap-3">
            <Text variant={variant}>{dayName}</Text>
            <Text
              variant={variant}
              tone={isClosed ? 'muted' : 'foreground'}
              isNumeric
              className="shrink text-right"
            >
              {isClosed ? i18n.t('stores.closed') : periods.map(formatPeriod).join('\n')}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
