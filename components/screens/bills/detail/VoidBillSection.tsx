import Ban from 'lucide-react-native/icons/ban';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { type Bill, canVoidBill, getVoidDeadline } from '@/domain/bills/bill';
import { useVoidBill } from '@/hooks/bills/useBill';
import { useNow } from '@/hooks/core/useNow';
import { formatDateTime, formatMoney } from '@/locales/format';

export function VoidBillSection({ bill }: { bill: Bill }): ReactElement | null {
  const { t } = useTranslation();
  const deadline = getVoidDeadline(bill);
  const canVoid = canVoidBill(bill, useNow([deadline]));
  const voidBill = useVoidBill(bill.id);
  const [isConfirming, setIsConfirming] = useState(false);
  if (bill.status !== 'issued') return null;

  return (
    <>
      {canVoid && (
        <ListGroup>
          <ListRow
            label={t('bills.detail.void')}
            icon={Ban}
            isDestructive
            onPress={() => setIsConfirming(true)}
          />
        </ListGroup>
      )}
      <Text variant="caption" tone="muted" className="text-center">
        {canVoid
          ? t('bills.detail.voidDeadline', { time: formatDateTime(deadline) })
          : t('refusals.void_window_expired')}
      </Text>
      {isConfirming && (
        <ConfirmSheet
          title={t('bills.detail.voidTitle', { number: bill.number })}
          message={t('bills.detail.voidMessage', {
            amount: formatMoney(bill.total, bill.currency),
          })}
          confirmLabel={t('bills.detail.voidConfirm')}
          isPending={voidBill.isPending}
          onConfirm={() => voidBill.mutate()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
