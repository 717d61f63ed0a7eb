import type { Listing } from '@/domain/listings/listing';

import type { Store } from './store';

/** The fields of a store that its card shows. */
export type StoreSummary = Pick<
  Store,
  'id' | 'name' | 'category' | 'lat' | 'lng' | 'hours' | 'timeZone' | 'coverUrl'
>;

/** Returns the store that a listing of any type belongs to. */
export function getListingStore(listing: Listing): StoreSummary {
  const { storeId, storeName, storeCoverUrl, category, lat, lng, hours, timeZone } = listing;
  return {
    id: storeId,
    name: storeName,
    coverUrl: storeCoverUrl,
    category,
    lat,
    lng,
    hours,
    timeZone,
  };
}
