import type { Offer } from '@/domain/offers/offer';
import type { Product } from '@/domain/products/product';
import type { Reel } from '@/domain/reels/reel';
import type { Store } from '@/domain/stores/store';

import {
  getListingId,
  type OfferListing,
  type ProductListing,
  type ReelListing,
  type StoreListing,
} from './listing';

const SUMMARY_MAX_LENGTH = 500;

type StoreFields = Pick<
  StoreListing,
  | 'storeId'
  | 'storeName'
  | 'storeCoverUrl'
  | 'category'
  | 'lat'
  | 'lng'
  | 'geohash'
  | 'hours'
  | 'timeZone'
>;

/** Returns the fields that every listing copies from its store. */
export function getStoreFields(store: Store): StoreFields {
  return {
    storeId: store.id,
    storeName: store.name,
    storeCoverUrl: store.coverUrl,
    category: store.category,
    lat: store.lat,
    lng: store.lng,
    geohash: store.geohash,
    hours: store.hours,
    timeZone: store.timeZone,
  };
}

/** Truncates by code point, because half of a surrogate pair is not valid UTF-8. */
function getSummary(description: string): string {
  return Array.from(description).slice(0, SUMMARY_MAX_LENGTH).join('');
}

export function buildStoreListing(store: Store): StoreListing {
  return {
    ...getStoreFields(store),
    id: getListingId('store', store.id),
    type: 'store',
    sourceId: store.id,
    title: store.name,
    summary: getSummary(store.description),
    imageUrl: store.coverUrl,
    phone: store.phone,
    createdAt: store.createdAt,
    updatedAt: store.createdAt,
  };
}

export function buildProductListing(product: Product, store: Store): ProductListing {
  return {
    ...getStoreFields(store),
    id: getListingId('product', product.id),
    type: 'product',
    sourceId: product.id,
    title: product.title,
    summary: getSummary(product.description),
    imageUrl: product.imageUrls[0] ?? null,
    price: product.price,
    currency: product.currency,
    availability: product.availability,
    createdAt: product.createdAt,
    updatedAt: product.updatedAt,
  };
}

export function buildOfferListing(offer: Offer, store: Store): OfferListing {
  return {
    ...getStoreFields(store),
    id: getListingId('offer', offer.id),
    type: 'offer',
    sourceId: offer.id,
    title: offer.title,
    summary: getSummary(offer.details),
    imageUrl: offer.imageUrl,
    discountText: offer.discountText,
    startsAt: offer.startsAt,
    endsAt: offer.endsAt,
    createdAt: offer.createdAt,
    updatedAt: offer.updatedAt,
  };
}

/** Returns `null` unless the reel is live. */
export function buildReelListing(reel: Reel, store: Store): ReelListing | null {
  if (reel.status !== 'live' || reel.videoUrl === null) return null;
  return {
    ...getStoreFields(store),
    id: getListingId('reel', reel.id),
    type: 'reel',
    sourceId: reel.id,
    title: reel.caption,
    summary: '',
    imageUrl: reel.thumbUrl,
    videoUrl: reel.videoUrl,
    kind: reel.kind,
    linkedListingId: reel.linkedListingId,
    likeCount: reel.likeCount,
    createdAt: reel.createdAt,
    updatedAt: reel.updatedAt,
  };
}
