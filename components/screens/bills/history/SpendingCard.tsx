import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import {
  PERIOD_MONTH_COUNTS,
  type PeriodMonths,
  type SpendingReport,
} from '@/domain/bills/spendingReport';
import { formatMoney } from '@/locales/format';
import { formatMonthKey } from '@/locales/formatBills';

import { SpendingChart } from './SpendingChart';

/** The longest amount that fits beside the period control in the display size. */
const MAX_DISPLAY_LENGTH = 10;
/** The layout depends on the window, not the amount, so that the chart does not move between months. */
const MIN_WIDTH_FOR_ONE_ROW = 375;

interface SpendingCardProps {
  report: SpendingReport;
  onChangePeriod: (months: PeriodMonths) => void;
}

/** Shows one currency at a time: its total for the period, or for the selected month. */
export function SpendingCard({ report, onChangePeriod }: SpendingCardProps): ReactElement {
  const { t } = useTranslation();
  const [selectedCurrency, setSelectedCurrency] = useState<string | null>(null);
  const [selectedMonthKey, setSelectedMonthKey] = useState<string | null>(null);
  const isOneRow = useWindowDimensions().width >= MIN_WIDTH_FOR_ONE_ROW;
  const { currencies } = report;
  const spending =
    currencies.find(({ currency }) => currency === selectedCurrency) ?? currencies[0];
  const month = spending?.byMonth.find(({ monthKey }) => monthKey === selectedMonthKey);
  const totalText = spending ? formatMoney((month ?? spending).total, spending.currency) : '–';

  function changePeriod(months: PeriodMonths): void {
    setSelectedMonthKey(null);
    onChangePeriod(months);
  }

  return (
    <Card className="gap-3">
      <View className={isOneRow ? 'flex-row items-start justify-between gap-2' : 'gap-2'}>
        <View accessible aria-live="polite" className="shrink">
          <Text variant="label" tone="muted" numberOfLines={1}>
            {month
              ? t('bills.chart.spentIn', {
                  month: formatMonthKey(month.monthKey, { month: 'short' }),
                })
              : t('bills.chart.spent')}
          </Text>
          <Text
            variant={totalText.length > MAX_DISPLAY_LENGTH ? 'heading' : 'display'}
            className="min-h-9"
            isNumeric
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {totalText}
          </Text>
        </View>
        <SegmentedControl
          options={PERIOD_MONTH_COUNTS.map((count) => ({
            value: count,
            label: t('bills.chart.period', { count }),
          }))}
          value={report.months}
          onChange={changePeriod}
        />
      </View>
      {currencies.length > 1 && (
        <ChipGroup>
          {currencies.map(({ currency, total }) => (
            <Chip
              key={currency}
              label={formatMoney(total, currency)}
              isSelected={currency === spending?.currency}
              onPress={() => setSelectedCurrency(currency)}
            />
          ))}
        </ChipGroup>
      )}
      {spending ? (
        <SpendingChart
          spending={spending}
          storeNames={report.storeNames}
          selectedMonth={month}
          onSelectMonth={setSelectedMonthKey}
        />
      ) : (
        <Text tone="muted">{t('bills.chart.emptyPeriod', { count: report.months })}</Text>
      )}
    </Card>
  );
}
