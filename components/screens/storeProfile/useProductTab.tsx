import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProductCard } from '@/components/listings/ProductCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { productListingSchema } from '@/domain/listings/listing';
import { useStoreListings } from '@/hooks/listings/useStoreListings';
import { formatTimeAgo } from '@/locales/format';

import { buildGridRows, type StoreTab } from './storeTab';

const COLUMN_COUNT = 2;

function ProductCardSkeleton(): ReactElement {
  return (
    <View className="flex-1 gap-2">
      <Skeleton className="aspect-square w-full rounded-card" />
      <Skeleton className="h-4 w-2/5" />
      <Skeleton className="h-3 w-4/5" />
    </View>
  );
}

export function useProductTab(storeId: string): StoreTab {
  const { t } = useTranslation();
  const { query, listings, count, now } = useStoreListings({
    storeId,
    type: 'product',
    schema: productListingSchema,
  });

  return {
    label: t('listings.storeTabs.products'),
    count,
    query,
    rows:
      listings &&
      buildGridRows(listings, COLUMN_COUNT, (listing) => (
        <View className="pb-2">
          <ProductCard listing={listing} availabilityNote={formatTimeAgo(listing.updatedAt, now)} />
        </View>
      )),
    empty: (
      <EmptyState
        icon={ShoppingBag}
        title={t('listings.storeTabs.noProductsTitle')}
        message={t('listings.storeTabs.noProductsMessage')}
      />
    ),
    skeleton: (
      <SkeletonGroup className="flex-row gap-2.5">
        <ProductCardSkeleton />
        <ProductCardSkeleton />
      </SkeletonGroup>
    ),
  };
}
