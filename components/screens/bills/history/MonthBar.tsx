import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { mergeClassNames } from '@/components/ui/mergeClassNames';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { MonthSpending } from '@/domain/bills/spendingReport';
import { formatMoney, joinDetails } from '@/locales/format';
import { formatMonthKey } from '@/locales/formatBills';

import type { ChartSegment } from './useChartSegments';

interface MonthBarProps {
  month: MonthSpending;
  currency: string;
  segments: ChartSegment[];
  /** From 0 to 1, of the highest bar. */
  heightFraction: number;
  isNarrow: boolean;
  isSelected: boolean;
  isDimmed: boolean;
  onPress: () => void;
}

/** One month's stacked bar. The whole column is the touch target, and its label lists the stack. */
export function MonthBar(props: MonthBarProps): ReactElement {
  const { month, currency, segments, heightFraction, isNarrow, isSelected, isDimmed } = props;
  const { t } = useTranslation();
  const accessibilityLabel = joinDetails(
    `${formatMonthKey(month.monthKey)}: ${formatMoney(month.total, currency)}`,
    ...segments.map(({ label, total }) => `${label} ${formatMoney(total, currency)}`),
  );

  return (
    <Touchable
      label={accessibilityLabel}
      accessibilityHint={t('bills.chart.barHint')}
      aria-selected={isSelected}
      onPress={() => props.onPress()}
      className="flex-1 items-center gap-1.5"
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
    </Touchable>
  );
}
