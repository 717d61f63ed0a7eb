import { type Circle, getGeohash, KM_PER_DEGREE } from '@/domain/geo/coordinates';
import {
  buildOfferListing,
  buildProductListing,
  buildStoreListing,
} from '@/domain/listings/buildListing';
import { addIndexFields } from '@/domain/listings/indexFields';
import type { Listing } from '@/domain/listings/listing';
import type { Offer } from '@/domain/offers/offer';
import type { Product } from '@/domain/products/product';
import { type SearchableListing, searchableListingSchema } from '@/domain/search/listingIndex';
import type { Store } from '@/domain/stores/store';

import { buildOffer } from './offer';
import { buildProduct } from './product';
import { buildStore } from './store';

export const SEARCH_AREA: Circle = { center: { lat: 12.9716, lng: 77.5946 }, radiusKm: 5 };

let nextId = 0;

function createId(): string {
  nextId += 1;
  return `id${nextId}`;
}

function addTokens(listing: Listing): SearchableListing {
  return searchableListingSchema.parse(addIndexFields(listing, listing.summary));
}

/** A store that is `northKm` north of the area's centre, or south for a negative value. */
export function buildStoreAt(northKm: number, overrides: Partial<Store> = {}): Store {
  const { center } = SEARCH_AREA;
  const position = { ...center, lat: center.lat + northKm / KM_PER_DEGREE };
  const fields = { ...position, geohash: getGeohash(position), description: '' };
  return buildStore({ id: createId(), ...fields, ...overrides });
}

export function buildSearchableStore(store: Store): SearchableListing {
  return addTokens(buildStoreListing(store));
}

export function buildSearchableProduct(
  title: string,
  overrides: Partial<Product> = {},
  store = buildStoreAt(1),
): SearchableListing {
  const product = buildProduct({ id: createId(), title, description: '', ...overrides });
  return addTokens(buildProductListing(product, store));
}

export function buildSearchableOffer(
  title: string,
  overrides: Partial<Offer> = {},
  store = buildStoreAt(1),
): SearchableListing {
  return addTokens(buildOfferListing(buildOffer({ id: createId(), title, ...overrides }), store));
}
