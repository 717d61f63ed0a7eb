import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useScrollToTop } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PAGE_MARGIN } from '@/constants/theme';

import { ListCell } from './ListCell';
import { Notice } from './Notice';
import { QueryFallback, type QueryStatus, RefreshFailedNotice } from './QueryState';
import { CardListSkeleton } from './Skeleton';
import { Spinner } from './Spinner';
import { useBottomInset } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

/** An infinite query, or a plain query for a list of one page. */
type ListQuery = QueryStatus &
  Partial<
    Pick<UseInfiniteQueryResult, 'hasNextPage' | 'isFetchingNextPage' | 'isFetchNextPageError'>
  > & { fetchNextPage?: () => Promise<unknown> };

interface PagedListProps<Item> extends Pick<
  FlashListProps<Item>,
  'getItemType' | 'ItemSeparatorComponent' | 'contentContainerStyle' | 'onScroll'
> {
  query: ListQuery;
  /** `undefined` until the first page has loaded. */
  items: Item[] | undefined;
  renderItem: (item: Item, index: number) => ReactElement;
  empty: ReactNode;
  skeleton?: ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  /** Replaces refetching `query`, for a screen whose header has queries of its own. */
  onRefresh?: () => Promise<unknown>;
  /** False when `header` reports a failed refresh itself. */
  showsRefreshFailure?: boolean;
}

function Separator(): ReactElement {
  return <View className="h-2.5" />;
}

function NextPageStatus({ query }: { query: ListQuery }): ReactElement | null {
  const { t } = useTranslation();
  if (query.isFetchingNextPage) {
    return (
      <View className="py-4">
        <Spinner />
      </View>
    );
  }
  if (!query.isFetchNextPageError) return null;
  return (
    <Notice
      icon={CloudOff}
      message={t('common.loadMoreFailed')}
      action={{ label: t('common.retry'), onPress: () => query.fetchNextPage?.() }}
      className="mt-3"
    />
  );
}

/** A list with every state, pull to refresh and paging, inside the page margin. */
export function PagedList<Item extends { id: string }>({
  query,
  items,
  renderItem,
  empty,
  skeleton = <CardListSkeleton />,
  header,
  footer,
  onRefresh = query.refetch,
  showsRefreshFailure = true,
  contentContainerStyle,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const paddingBottom = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);
  const hasStaleItems = items !== undefined && !query.isFetchNextPageError;

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching && !query.error) void query.fetchNextPage?.();
  }

  return (
    <FlashList
      ref={listRef}
      data={items ?? []}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => renderItem(item, index)}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={
        <>
          {showsRefreshFailure && hasStaleItems && (
            <RefreshFailedNotice query={query} className="mb-2" />
          )}
          {header}
        </>
      }
      ListEmptyComponent={
        <>{items ? empty : <QueryFallback query={query} skeleton={skeleton} />}</>
      }
      ListFooterComponent={
        <>
          <NextPageStatus query={query} />
          {footer}
        </>
      }
      CellRendererComponent={ListCell}
      // When `data` shrinks, FlashList can keep a pooled cell at an index past its end, and throws
      // "not enough layouts" (Shopify/flash-list#2440). Cells are still reused within one update.
      maxItemsInRecyclePool={0}
      onEndReached={loadNextPage}
      refreshControl={refreshControl}
      // The default would keep the old first item in view and hide a new one above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[
        { paddingHorizontal: PAGE_MARGIN, paddingBottom },
        contentContainerStyle,
      ]}
      {...listProps}
    />
  );
}
