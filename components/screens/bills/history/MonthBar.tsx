import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { mergeClassNames } from '@/components/ui/mergeClassNames';
import { Text } from '@/components/ui/Text';
import type { MonthSpending } from '@/domain/bills/spendingReport';
import { formatMonthKey } from '@/locales/formatBills';

import type { ChartSegment } from './useChartSegments';

interface MonthBarProps {
  month: MonthSpending;
  segments: ChartSegment[];
  /** From 0 to 1, of the highest bar. */
  heightFraction: number;
  isNarrow: boolean;
  isSelected: boolean;
  isDimmed: boolean;
  onPress: () => void;
}

/** One month's stacked bar. The columns adjoin, so a tap anywhere on the chart reaches one. */
export function MonthBar(props: MonthBarProps): ReactElement {
  const { month, segments, heightFraction, isNarrow, isSelected, isDimmed, onPress } = props;
  return (
    <Pressable
      aria-hidden
      accessible={false}
      focusable={false}
      onPress={onPress}
      className="flex-1 items-center gap-1.5 active:opacity-60"
    >
      <View className="h-24 w-2/3 max-w-9 justify-end">
        <View
          className={mergeClassNames(
            'min-h-1 flex-col-reverse gap-px overflow-hidden rounded-md',
            segments.length === 0 && 'bg-border',
            isDimmed && 'opacity-40',
          )}
          style={{ height: `${heightFraction * 100}%` }}
        >
          {segments.map(({ key, color, total }) => (
            <View key={key} style={{ flex: (total / month.total) * 100, backgroundColor: color }} />
          ))}
        </View>
      </View>
      <Text
        variant={isSelected ? 'captionStrong' : 'caption'}
        tone={isSelected ? 'foreground' : 'muted'}
        numberOfLines={1}
      >
        {formatMonthKey(month.monthKey, { month: isNarrow ? 'narrow' : 'short' })}
      </Text>
    </Pressable>
  );
}
