import * as z from 'zod';

import { idSchema, mediaUrlSchema, timestampSchema } from '@/domain/documents/fields';
import { offerSchema } from '@/domain/offers/offer';
import { productSchema } from '@/domain/products/product';
import { reelSchema } from '@/domain/reels/reel';
import { storeSchema } from '@/domain/stores/store';

export const LISTING_TYPES = ['store', 'product', 'offer', 'reel'] as const;
export type ListingType = (typeof LISTING_TYPES)[number];

/** The collection that holds the source documents of each listing type. */
export const SOURCE_COLLECTIONS: Record<ListingType, string> = {
  store: 'stores',
  product: 'products',
  offer: 'offers',
  reel: 'reels',
};

/** Identifies a store, product, offer or reel. Every `Listing` is one. */
export const listingTargetSchema = z.object({ type: z.enum(LISTING_TYPES), sourceId: idSchema });
export type ListingTarget = z.infer<typeof listingTargetSchema>;

const baseListingSchema = storeSchema
  .pick({ category: true, lat: true, lng: true, geohash: true, hours: true, timeZone: true })
  .extend({
    id: idSchema,
    sourceId: idSchema,
    storeId: idSchema,
    storeName: z.string(),
    storeCoverUrl: mediaUrlSchema.nullable(),
    /** The store's name, the product's or offer's title, or the reel's caption. */
    title: z.string(),
    /** The beginning of the description, for ranking. */
    summary: z.string(),
    imageUrl: mediaUrlSchema.nullable(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  });

export const storeListingSchema = baseListingSchema.extend({
  type: z.literal('store'),
  /** Absent from an older listing until its store changes. */
  phone: storeSchema.shape.phone.optional(),
});

export const productListingSchema = baseListingSchema.extend({
  type: z.literal('product'),
  ...productSchema.pick({ price: true, currency: true, availability: true }).shape,
});

export const offerListingSchema = baseListingSchema.extend({
  type: z.literal('offer'),
  ...offerSchema.pick({ discountText: true, startsAt: true, endsAt: true }).shape,
});

export const reelListingSchema = baseListingSchema.extend({
  type: z.literal('reel'),
  videoUrl: mediaUrlSchema,
  ...reelSchema.pick({ kind: true, linkedListingId: true, likeCount: true }).shape,
});

/** The read model of a visible store, product, offer or live reel, without its index fields. */
export const listingSchema = z.discriminatedUnion('type', [
  storeListingSchema,
  productListingSchema,
  offerListingSchema,
  reelListingSchema,
]);

export type Listing = z.infer<typeof listingSchema>;
export type StoreListing = z.infer<typeof storeListingSchema>;
export type ProductListing = z.infer<typeof productListingSchema>;
export type OfferListing = z.infer<typeof offerListingSchema>;
export type ReelListing = z.infer<typeof reelListingSchema>;

export function getListingId(type: ListingType, sourceId: string): string {
  return `${type}_${sourceId}`;
}

/** Returns the path of the target's screen, which is also the path of its deep link. */
export function getListingHref({ type, sourceId }: ListingTarget): `/${ListingType}/${string}` {
  return `/${type}/${sourceId}`;
}
