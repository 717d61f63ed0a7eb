import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import type { CurrencySpending, MonthSpending } from '@/domain/bills/spendingReport';
import { formatMoney } from '@/locales/format';

import { MonthBar } from './MonthBar';
import { type Breakdown, type ChartSegment, useChartSegments } from './useChartSegments';

const BREAKDOWNS: Breakdown[] = ['byCategory', 'byStore'];
const MAX_WIDE_BAR_COUNT = 6;

/** The chart's text alternative: every segment with its amount. */
function Legend({
  segments,
  currency,
}: {
  segments: ChartSegment[];
  currency: string;
}): ReactElement {
  const { t } = useTranslation();
  if (segments.length === 0) {
    return (
      <Text variant="caption" tone="muted">
        {t('bills.chart.emptyMonth')}
      </Text>
    );
  }
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-1">
      {segments.map(({ key, label, color, total }) => (
        <View key={key} accessible className="max-w-full flex-row items-center gap-1">
          <View className="h-2 w-2 rounded-sm" style={{ backgroundColor: color }} />
          <Text variant="caption" tone="muted" numberOfLines={1} className="shrink">
            {label}
          </Text>
          <Text variant="captionStrong" isNumeric>
            {formatMoney(total, currency)}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface SpendingChartProps {
  spending: CurrencySpending;
  storeNames: Map<string, string>;
  selectedMonth: MonthSpending | undefined;
  onSelectMonth: (monthKey: string | null) => void;
}

export function SpendingChart({
  spending,
  storeNames,
  selectedMonth,
  onSelectMonth,
}: SpendingChartProps): ReactElement {
  const { t } = useTranslation();
  const [breakdown, setBreakdown] = useState<Breakdown>('byCategory');
  const getSegments = useChartSegments(spending, breakdown, storeNames);
  const { byMonth, currency } = spending;
  const highestTotal = Math.max(...byMonth.map((month) => month.total));

  return (
    <>
      <View className="flex-row">
        {byMonth.map((month) => (
          <MonthBar
            key={month.monthKey}
            month={month}
            currency={currency}
            segments={getSegments(month)}
            heightFraction={highestTotal === 0 ? 0 : month.total / highestTotal}
            isNarrow={byMonth.length > MAX_WIDE_BAR_COUNT}
            isSelected={month === selectedMonth}
            isDimmed={selectedMonth !== undefined && month !== selectedMonth}
            onPress={() => onSelectMonth(month === selectedMonth ? null : month.monthKey)}
          />
        ))}
      </View>
      <Legend segments={getSegments(selectedMonth ?? spending)} currency={currency} />
      <SegmentedControl
        options={BREAKDOWNS.map((value) => ({ value, label: t(`bills.chart.${value}`) }))}
        value={breakdown}
        onChange={setBreakdown}
      />
    </>
  );
}
