import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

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

interface SpendingCardProps {
  report: SpendingReport;
  onChangePeriod: (months: PeriodMonths) => void;
}

/** Shows one currency at a time: its total for the period, or for the selected month. */
export function SpendingCard({ report, onChangePeriod }: SpendingCardProps): ReactElement {
  const { t } = useTranslation();
  const [selectedCurrency, setSelectedCurrency] = useState<string | null>(null);
  const [selectedMonthKey, setSelectedMonthKey] = useState<string | null>(null);
  const { currencies } = report;
  const spending =
    currencies.find(({ currency }) => currency === selectedCurrency) ?? currencies[0];
  const month = spending?.byMonth.find(({ monthKey }) => monthKey === selectedMonthKey);

  function changePeriod(months: PeriodMonths): void {
    setSelectedMonthKey(null);
    onChangePeriod(months);
  }

  return (
    <Card className="gap-3">
      <View className="flex-row items-start justify-between gap-2">
        <View accessible aria-live="polite" className="flex-1">
          <Text variant="label" tone="muted" numberOfLines={1}>
            {month
              ? t('bills.chart.spentIn', {
                  month: formatMonthKey(month.monthKey, { month: 'short' }),
                })
              : t('bills.chart.spent')}
          </Text>
          <Text variant="display" isNumeric numberOfLines={1} adjustsFontSizeToFit>
            {spending ? formatMoney((month ?? spending).total, spending.currency) : '–'}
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
