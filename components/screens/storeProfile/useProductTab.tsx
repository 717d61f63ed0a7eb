import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProductCard } from '@/components/listings/ProductCard';
import { ProductRowSkeleton } from '@/components/listings/ProductRowSkeleton';
import { EmptyState } from '@/components/ui/EmptyState';
import { SkeletonGroup } from '@/components/ui/Skeleton';
import { productListingSchema } from '@/domain/listings/listing';
import { useStoreListings } from '@/hooks/listings/useStoreListings';
import { formatTimeAgo } from '@/locales/format';

import { buildGridRows, type StoreTab } from './storeTab';

const COLUMN_COUNT = 2;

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
      <SkeletonGroup>
        <ProductRowSkeleton />
      </SkeletonGroup>
    ),
  };
}
