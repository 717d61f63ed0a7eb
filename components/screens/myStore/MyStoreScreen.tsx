import { useRouter } from 'expo-router';
import StoreIcon from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BilledTodayTile } from '@/components/bills/BilledTodayTile';
import { CreateBillButton } from '@/components/bills/CreateBillButton';
import { IssuedBillsRow } from '@/components/bills/IssuedBillsRow';
import { ReelsRow } from '@/components/reels/ReelsRow';
import { InboxPreview } from '@/components/requirements/InboxPreview';
import { InboxRow } from '@/components/requirements/InboxRow';
import { ReplyRateTile } from '@/components/requirements/ReplyRateTile';
import { HiddenStoreNotice } from '@/components/stores/HiddenStoreNotice';
import { MyStoreGate } from '@/components/stores/MyStoreGate';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { StatTile } from '@/components/ui/StatTile';
import { useMyStore } from '@/hooks/stores/useMyStore';
import { useRefreshMyStore } from '@/hooks/stores/useRefreshMyStore';
import { formatNumber } from '@/locales/format';

import { OffersRow, ProductsRow } from '../catalogue/CatalogueRows';
import { MyStoreHeader } from './MyStoreHeader';
import { SetupChecklist } from './SetupChecklist';

function MyStoreHome(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const store = useMyStore();
  const refreshMyStore = useRefreshMyStore();

  return (
    <Screen>
      <MyStoreHeader store={store} />
      <ScrollBody onRefresh={refreshMyStore}>
        <HiddenStoreNotice store={store} />
        <View className="flex-row flex-wrap gap-2">
          <StatTile value={formatNumber(store.followerCount)} label={t('stores.home.followers')} />
          <BilledTodayTile />
          <ReplyRateTile />
        </View>
        <CreateBillButton />
        <SetupChecklist store={store} />
        <InboxPreview />
        <ListGroup>
          <InboxRow />
          <ProductsRow />
          <OffersRow />
          <ReelsRow />
          <IssuedBillsRow />
          <ListRow
            label={t('stores.home.storeProfile')}
            icon={StoreIcon}
            onPress={() => router.push('/owner/profile')}
          />
        </ListGroup>
      </ScrollBody>
    </Screen>
  );
}

export function MyStoreScreen(): ReactElement {
  return (
    <MyStoreGate>
      <MyStoreHome />
    </MyStoreGate>
  );
}
