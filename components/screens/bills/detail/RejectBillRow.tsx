import { useNavigation } from 'expo-router';
import CircleX from 'lucide-react-native/icons/circle-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import type { Bill } from '@/domain/bills/bill';
import { useRejectBill } from '@/hooks/bills/useBill';
import { useGoBack } from '@/hooks/core/useGoBack';
import { showToast } from '@/hooks/core/useToast';

export function RejectBillRow({ bill }: { bill: Bill }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const [isConfirming, setIsConfirming] = useState(false);
  const rejectBill = useRejectBill(bill.id, () => {
    showToast(t('bills.detail.rejected'));
    if (navigation.isFocused()) goBack();
  });

  return (
    <>
      <ListRow
        label={t('bills.detail.reject')}
        icon={CircleX}
        isDestructive
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('bills.detail.rejectTitle')}
          message={t('bills.detail.rejectMessage', { storeName: bill.storeName })}
          confirmLabel={t('bills.detail.rejectConfirm')}
          isPending={rejectBill.isPending}
          onConfirm={() => rejectBill.mutate()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
