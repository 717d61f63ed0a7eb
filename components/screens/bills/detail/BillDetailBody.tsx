import { useRouter } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Share from 'lucide-react-native/icons/share';
import StoreIcon from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { ScrollBody } from '@/components/ui/ScrollBody';
import type { Bill } from '@/domain/bills/bill';
import { useShareBillPdf } from '@/hooks/bills/useBillFiles';
import { useMarkReadOnFocus } from '@/hooks/notifications/useMarkRead';
import { useUnreadBillNotifications } from '@/hooks/notifications/useNotifications';
import { useProfile } from '@/hooks/users/useProfile';

import { ReceiptCard } from './ReceiptCard';
import { RejectBillRow } from './RejectBillRow';
import { VoidBillSection } from './VoidBillSection';

/** The receipt, with the actions of whichever party is reading it. */
export function BillDetailBody({ bill }: { bill: Bill }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const profile = useProfile();
  const sharePdf = useShareBillPdf();
  const { status, storeId } = bill;
  useMarkReadOnFocus(useUnreadBillNotifications(bill.id));

  return (
    <>
      <ScrollBody>
        {status !== 'issued' && (
          <Notice
            icon={Ban}
            title={t(`bills.statuses.${status}`)}
            message={t(`bills.detail.${status}Notice`)}
          />
        )}
        <ReceiptCard bill={bill} />
        {bill.userId === profile.id && (
          <ListGroup>
            {storeId !== null && (
              <ListRow
                label={t('bills.detail.viewStore')}
                icon={StoreIcon}
                onPress={() => router.push(`/store/${storeId}`)}
              />
            )}
            <RejectBillRow bill={bill} />
          </ListGroup>
        )}
        {storeId !== null && storeId === profile.storeId && <VoidBillSection bill={bill} />}
      </ScrollBody>
      <ScreenFooter>
        <Button
          label={t('bills.detail.sharePdf')}
          icon={Share}
          isLoading={sharePdf.isPending}
          onPress={() => sharePdf.mutate(bill)}
        />
      </ScreenFooter>
    </>
  );
}
