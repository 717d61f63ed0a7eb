import { useLocalSearchParams, useRouter } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StoreMoreButton } from '@/components/moderation/MoreButton';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { useBill } from '@/hooks/bills/useBill';

import { BillDetailBody } from './BillDetailBody';

function ReceiptSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="px-4 pt-1">
      <Card className="items-center gap-3 py-6">
        <Skeleton className="h-14 w-14" />
        <Skeleton className="h-5 w-1/2" />
        <Skeleton className="mb-3 h-3 w-2/3" />
        <Skeleton className="h-20 w-full" />
        <Skeleton className="h-32 w-full" />
        <Skeleton className="h-8 w-full" />
      </Card>
    </SkeletonGroup>
  );
}

function MissingBill(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <EmptyState
      icon={ReceiptText}
      title={t('bills.detail.missingTitle')}
      message={t('bills.detail.missingMessage')}
    >
      <Button label={t('bills.detail.goToBills')} onPress={() => router.dismissTo('/bills')} />
    </EmptyState>
  );
}

export function BillDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useBill(id);
  const title = query.data
    ? t('bills.numberedBill', { number: query.data.number })
    : t('bills.bill');

  return (
    <Screen>
      <ScreenHeader title={title}>
        {query.data?.storeId && (
          <StoreMoreButton store={{ id: query.data.storeId, name: query.data.storeName }} />
        )}
      </ScreenHeader>
      <QueryState query={query} skeleton={<ReceiptSkeleton />}>
        {(bill) => (bill ? <BillDetailBody bill={bill} /> : <MissingBill />)}
      </QueryState>
    </Screen>
  );
}
