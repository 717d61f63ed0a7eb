import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, View } from 'react-native';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import type { CurrencySpending, MonthSpending } from '@/domain/bills/spendingReport';
import { formatMoney, joinDetails } from '@/locales/format';
import { formatMonthKey } from '@/locales/formatBills';

import { MonthBar } from './MonthBar';
import { MonthStepper } from './MonthStepper';
import { type Breakdown, type ChartSegment, useChartSegments } from './useChartSegments';

const BREAKDOWNS: Breakdown[] = ['byCategory', 'byStore'];
const MAX_WIDE_BAR_COUNT = 6;
const SLIDER_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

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

/** For a screen reader the bars are one slider, whose last position is the whole period. */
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
  const monthKeys = byMonth.map((month) => month.monthKey);
  const selectedSpending = selectedMonth ?? spending;
  const segments = getSegments(selectedSpending);
  const valueText = joinDetails(
    selectedMonth ? formatMonthKey(selectedMonth.monthKey) : t('bills.chart.allMonths'),
    formatMoney(selectedSpending.total, currency),
    ...segments.map(({ label, total }) => `${label} ${formatMoney(total, currency)}`),
  );

  function moveSelection({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    const index = selectedMonth ? byMonth.indexOf(selectedMonth) : byMonth.length;
    const nextIndex = Math.max(0, index + (actionName === 'increment' ? 1 : -1));
    onSelectMonth(monthKeys[nextIndex] ?? null);
  }

  return (
    <>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('bills.chart.label')}
        aria-valuetext={valueText}
        accessibilityActions={SLIDER_ACTIONS}
        onAccessibilityAction={moveSelection}
        className="flex-row"
      >
        {byMonth.map((month) => (
          <MonthBar
            key={month.monthKey}
            month={month}
            segments={getSegments(month)}
            heightFraction={highestTotal === 0 ? 0 : month.total / highestTotal}
            isNarrow={byMonth.length > MAX_WIDE_BAR_COUNT}
            isSelected={month === selectedMonth}
            isDimmed={selectedMonth !== undefined && month !== selectedMonth}
            onPress={() => onSelectMonth(month === selectedMonth ? null : month.monthKey)}
          />
        ))}
      </View>
      {selectedMonth && (
        <MonthStepper
          monthKeys={monthKeys}
          selectedMonthKey={selectedMonth.monthKey}
          onSelectMonth={onSelectMonth}
        />
      )}
      <Legend segments={segments} currency={currency} />
      <SegmentedControl
        options={BREAKDOWNS.map((value) => ({ value, label: t(`bills.chart.${value}`) }))}
        value={breakdown}
        onChange={setBreakdown}
      />
    </>
  );
}
