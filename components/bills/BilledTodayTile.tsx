import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StatTile } from '@/components/ui/StatTile';
import { getDayKey } from '@/domain/bills/calendarKeys';
import { getSupportedTimeZone } from '@/domain/stores/region';
import { useDayEntries } from '@/hooks/bills/useSummaries';
import { useNow } from '@/hooks/core/useNow';
import { useMyStore } from '@/hooks/stores/useMyStore';
import { formatEntryTotals } from '@/locales/formatBills';

export function BilledTodayTile(): ReactElement {
  const { t } = useTranslation();
  const { id, currency, timeZone } = useMyStore();
  const todayKey = getDayKey(new Date(useNow()), getSupportedTimeZone(timeZone));
  const entries = useDayEntries(id, todayKey);
  return (
    <View className="flex-auto">
      <StatTile
        label={t('bills.issued.billedToday')}
        value={entries ? formatEntryTotals(entries, currency) : '–'}
      />
    </View>
  );
}
