import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BillRow } from '@/components/bills/BillRow';
import { PeriodHeader } from '@/components/bills/PeriodHeader';
import { Text } from '@/components/ui/Text';
import type { BillEntryRow, BillHeaderRow } from '@/domain/bills/billRows';
import { countBills } from '@/domain/bills/summaries';
import type { Store } from '@/domain/stores/store';
import { useDayEntries } from '@/hooks/bills/useSummaries';
import { joinDetails } from '@/locales/format';
import { formatBillTime, formatDayKey, formatEntryTotals } from '@/locales/formatBills';

const DAY_FORMAT = { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' } as const;

interface DayHeaderProps {
  row: BillHeaderRow;
  store: Store;
  now: number;
}

export function DayHeader({ row, store, now }: DayHeaderProps): ReactElement {
  const { t } = useTranslation();
  const entries = useDayEntries(store.id, row.periodKey);
  return (
    <PeriodHeader
      title={joinDetails(
        formatDayKey(row.periodKey, store.timeZone, now, DAY_FORMAT),
        entries && t('bills.billCount', { count: countBills(entries) }),
      )}
      totalText={entries && formatEntryTotals(entries, row.currency)}
    />
  );
}

export function IssuedBillRow({ row }: { row: BillEntryRow }): ReactElement {
  const { t } = useTranslation();
  const { number, shopperFirstName } = row.bill;
  return (
    <BillRow
      row={row}
      title={shopperFirstName ?? t('bills.numberedBill', { number })}
      timeText={formatBillTime(row.bill)}
      leading={
        <View className="min-h-10 min-w-touch items-center justify-center rounded-control bg-subtle px-1.5">
          <Text variant="captionStrong" isNumeric>
            {t('bills.number', { number })}
          </Text>
        </View>
      }
    />
  );
}
