import type { SearchArea } from '@/domain/geo/searchArea';
import type { ListingType } from '@/domain/listings/listing';
import type { Category } from '@/domain/stores/category';

export const listingKeys = {
  all: ['listings'] as const,
  nearbyOffers: (area: SearchArea, category: Category | null) =>
    ['listings', 'offers', area, category] as const,
  followedUpdates: (storeIds: string[]) => ['listings', 'updates', storeIds] as const,
  badgeOffers: (storeId: string) => ['listings', 'badge', storeId] as const,
  store: (storeId: string) => ['listings', 'store', storeId] as const,
  storeList: (storeId: string, type: ListingType) =>
    ['listings', 'store', storeId, type, 'list'] as const,
  storeCount: (storeId: string, type: ListingType) =>
    ['listings', 'store', storeId, type, 'count'] as const,
  detail: (type: ListingType, sourceId: string) => ['listings', 'detail', type, sourceId] as const,
};
