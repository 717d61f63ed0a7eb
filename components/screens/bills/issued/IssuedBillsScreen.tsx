import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BillListSkeleton } from '@/components/bills/BillListSkeleton';
import { CreateBillButton } from '@/components/bills/CreateBillButton';
import { ExportBillsButton } from '@/components/bills/ExportBillsButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { type BillScope, useBillList } from '@/hooks/bills/useBillList';
import { useNow } from '@/hooks/core/useNow';
import { useMyStore } from '@/hooks/stores/useMyStore';

import { DayHeader, IssuedBillRow } from './IssuedRows';

export function IssuedBillsScreen(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const store = useMyStore();
  const scope: BillScope = { party: 'storeId', partyId: store.id, filter: null };
  const list = useBillList(scope);

  return (
    <Screen dataUpdatedAt={list.dataUpdatedAt}>
      <ScreenHeader title={t('bills.issued.title')}>
        {Boolean(list.rows?.length) && <ExportBillsButton scope={scope} />}
      </ScreenHeader>
      <PagedList
        query={list}
        items={list.rows}
        getItemType={(row) => row.type}
        ItemSeparatorComponent={null}
        renderItem={(row) =>
          row.type === 'header' ? (
            <DayHeader row={row} store={store} now={now} />
          ) : (
            <IssuedBillRow row={row} />
          )
        }
        skeleton={<BillListSkeleton />}
        empty={
          <EmptyState
            icon={ReceiptText}
            title={t('bills.issued.emptyTitle')}
            message={t('bills.issued.emptyMessage')}
          />
        }
      />
      <ScreenFooter>
        <CreateBillButton />
      </ScreenFooter>
    </Screen>
  );
}
