import { useRouter } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { mergeClassNames } from '@/components/ui/mergeClassNames';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { BillEntryRow } from '@/domain/bills/billRows';
import { formatMoney, joinDetails } from '@/locales/format';

interface BillRowProps {
  row: BillEntryRow;
  title: string;
  /** When the bill was issued, at the precision that its group's header leaves open. */
  timeText: string;
  leading: ReactNode;
}

/** One slice of its group's card. A void or rejected bill is struck through. */
export function BillRow({ row, title, timeText, leading }: BillRowProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { bill, isFirst, isLast } = row;
  const isCounted = bill.status === 'issued';
  const statusLabel = t(`bills.statuses.${bill.status}`);
  const amount = formatMoney(bill.total, bill.currency);
  const details = joinDetails(timeText, t('bills.itemCount', { count: bill.items.length }));

  return (
    <View
      className={mergeClassNames(
        'border-x border-border bg-surface px-4',
        isFirst && 'rounded-t-card border-t',
        isLast && 'rounded-b-card border-b',
      )}
    >
      <Touchable
        label={joinDetails(title, amount, !isCounted && statusLabel, details)}
        onPress={() => router.push(`/bill/${bill.id}`)}
        className={mergeClassNames(
          'flex-row items-center gap-3 border-border py-3',
          !isFirst && 'border-t',
        )}
      >
        {leading}
        <View className="flex-1">
          <Text variant="bodyStrong" tone={isCounted ? 'foreground' : 'muted'} numberOfLines={1}>
            {title}
          </Text>
          <Text variant="caption" tone="muted">
            {details}
          </Text>
        </View>
        <View className="items-end gap-0.5">
          <Text
            variant="bodyStrong"
            isNumeric
            tone={isCounted ? 'foreground' : 'muted'}
            className={isCounted ? 'no-underline' : 'line-through'}
          >
            {amount}
          </Text>
          {!isCounted && (
            <Badge label={statusLabel} tone={bill.status === 'void' ? 'muted' : 'warning'} />
          )}
        </View>
      </Touchable>
    </View>
  );
}
