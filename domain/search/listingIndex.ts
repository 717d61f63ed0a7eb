import * as z from 'zod';

import type { GeohashRange } from '@/domain/geo/geohashRanges';
import type { RangeReader } from '@/domain/geo/rangeReader';
import {
  offerListingSchema,
  productListingSchema,
  storeListingSchema,
} from '@/domain/listings/listing';
import type { Category } from '@/domain/stores/category';

import type { ResultType } from './searchQuery';

const tokenFields = { tokens: z.array(z.string()) };

export const searchableListingSchema = z.discriminatedUnion('type', [
  storeListingSchema.extend(tokenFields),
  productListingSchema.extend(tokenFields),
  offerListingSchema.extend(tokenFields),
]);
export type SearchableListing = z.infer<typeof searchableListingSchema>;

/** The conditions that the database applies besides tokens and geohash ranges. */
export interface ListingScope {
  type: ResultType;
  category: Category | null;
  /** Selects only products whose price is `null`. */
  isUnpriced?: boolean;
  /** An inequality, which leaves out a listing that lacks the field or holds `null` in it. */
  bound?:
    | { field: 'price'; operator: '<='; value: number }
    | { field: 'endsAt'; operator: '>'; value: number };
}

/** Selects the listings that hold any of `tokens`; of every type when there is no `scope`. */
export interface ListingSelector {
  tokens: string[];
  scope?: ListingScope;
}

/** The database operations of a search. Each call is one round trip. */
export interface ListingIndex {
  countListings(
    selector: ListingSelector,
    ranges: GeohashRange[],
    maxCount: number,
  ): Promise<number>;
  createReader(selector: ListingSelector): RangeReader<SearchableListing>;
}
