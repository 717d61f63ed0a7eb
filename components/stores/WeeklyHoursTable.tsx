import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { WeeklyHours } from '@/domain/hours/weeklyHours';
import { formatWeekday } from '@/locales/formatHours';
import { formatDayHours } from '@/locales/formatStore';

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
        return (
          <View key={dayName} accessible className="flex-row justify-between gap-3">
            <Text variant={variant}>{dayName}</Text>
            <Text
              variant={variant}
              tone={periods.length === 0 ? 'muted' : 'foreground'}
              isNumeric
              className="shrink text-right"
            >
              {formatDayHours(periods)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
