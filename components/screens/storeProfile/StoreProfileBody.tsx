import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SaveButton } from '@/components/listings/SaveButton';
import { SendRequirementFooter } from '@/components/requirements/SendRequirementFooter';
import { StoreMoreButton } from '@/components/moderation/MoreButton';
import { PagedList } from '@/components/ui/PagedList';
import { type QueryStatus, RefreshFailedNotice } from '@/components/ui/QueryState';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { Store } from '@/domain/stores/store';
import { useRefreshStoreListings } from '@/hooks/listings/useStoreListings';
import { formatNumber } from '@/locales/format';

import { StoreOverview } from './StoreOverview';
import { StoreTopBar } from './StoreTopBar';
import { useOfferTab } from './useOfferTab';
import { useProductTab } from './useProductTab';
import { useReelTab } from './useReelTab';

/** The scroll offset at which the cover has passed under the top bar. */
const COVER_SCROLL_OFFSET = 130;

interface StoreProfileBodyProps {
  store: Store;
  storeQuery: QueryStatus;
}

export function StoreProfileBody({ store, storeQuery }: StoreProfileBodyProps): ReactElement {
  const { t } = useTranslation();
  const refreshListings = useRefreshStoreListings(store.id);
  const [isPastCover, setIsPastCover] = useState(false);
  const [tabIndex, setTabIndex] = useState(0);
  const tabs = [useProductTab(store.id), useOfferTab(store.id), useReelTab(store.id)] as const;
  const tab = tabs[tabIndex] ?? tabs[0];
  const tabOptions = tabs.map(({ label, count }, index) => ({
    value: index,
    label: count
      ? t('listings.storeTabs.labelWithCount', { label, value: formatNumber(count) })
      : label,
  }));

  return (
    <View className="flex-1 bg-background">
      <PagedList
        query={tab.query}
        items={tab.rows}
        renderItem={(row) => row.content}
        getItemType={() => tabIndex}
        empty={tab.empty}
        skeleton={tab.skeleton}
        onRefresh={() => Promise.all([storeQuery.refetch(), refreshListings()])}
        onScroll={({ nativeEvent }) =>
          setIsPastCover(nativeEvent.contentOffset.y > COVER_SCROLL_OFFSET)
        }
        showsRefreshFailure={false}
        header={
          <View className="gap-3 pb-3">
            <StoreOverview store={store} />
            <RefreshFailedNotice query={storeQuery.error ? storeQuery : tab.query} />
            <SegmentedControl options={tabOptions} value={tabIndex} onChange={setTabIndex} />
          </View>
        }
      />
      <SendRequirementFooter storeId={store.id} />
      <StoreTopBar title={isPastCover ? store.name : null}>
        <SaveButton target={{ type: 'store', sourceId: store.id }} variant="surface" />
        <StoreMoreButton store={store} variant="surface" />
      </StoreTopBar>
    </View>
  );
}
