import * as z from 'zod';

import { billKeys } from '@/api/bills/billKeys';
import { type DataFormat, limitByteCount } from '@/api/core/cacheFormat';
import type { Page } from '@/api/core/paging';
import { nearbyStoreKeys } from '@/api/discover/nearbyStores';
import { reactionKeys } from '@/api/reactions/reactions';
import { billSchema } from '@/domain/bills/bill';
import { spendingSummarySchema } from '@/domain/bills/summaries';
import { timestampSchema } from '@/domain/documents/fields';
import { coordinatesSchema } from '@/domain/geo/coordinates';
import { listingSchema, listingTargetSchema } from '@/domain/listings/listing';
import { storeSchema } from '@/domain/stores/store';
import { userSchema } from '@/domain/users/user';

/** An owner has two lists of bills, and both must leave room for Discover and Saved. */
const MAX_BILL_LIST_BYTE_COUNT = 500_000;
const MAX_SAVED_PAGE_COUNT = 5;

const cursorSchema = z
  .object({ seconds: z.number(), nanoseconds: z.number(), id: z.string() })
  .nullable();

const storeListSchema = z.object({
  area: z.object({ center: coordinatesSchema, radiusKm: z.number() }),
  stores: z.array(storeSchema),
  loadedAt: timestampSchema,
});

const savedItemSchema = listingTargetSchema.extend({
  id: z.string(),
  savedAt: timestampSchema,
  listing: listingSchema.nullable(),
});

function createPageSchema(itemSchema: z.ZodType): z.ZodType<Page<unknown>> {
  return z.object({ items: z.array(itemSchema), nextCursor: cursorSchema });
}

const billListFormat: DataFormat<Page<unknown>> = {
  keyPrefix: billKeys.allNewest,
  schema: createPageSchema(billSchema),
  truncate(page) {
    const items = limitByteCount(page.items, MAX_BILL_LIST_BYTE_COUNT);
    // The cursor of the whole page would skip the omitted bills.
    return items.length < page.items.length ? { items, nextCursor: null } : page;
  },
};

const savedListFormat: DataFormat<{ pages: unknown[]; pageParams: unknown[] }> = {
  keyPrefix: reactionKeys.savedLists,
  schema: z.object({
    pages: z.array(createPageSchema(savedItemSchema)),
    pageParams: z.array(cursorSchema),
  }),
  truncate: ({ pages, pageParams }) => ({
    pages: pages.slice(0, MAX_SAVED_PAGE_COUNT),
    pageParams: pageParams.slice(0, MAX_SAVED_PAGE_COUNT),
  }),
};

/** Everything that is kept for offline use, most important first. */
export const PERSISTED_DATA_FORMATS: DataFormat[] = [
  { keyPrefix: ['users'], schema: userSchema.nullable() },
  { keyPrefix: ['ownedStore'], schema: storeSchema.nullable() },
  { keyPrefix: ['bills', 'recentSummaries'], schema: z.array(spendingSummarySchema) },
  billListFormat,
  { keyPrefix: nearbyStoreKeys.lastList, schema: storeListSchema },
  savedListFormat,
  { keyPrefix: ['bills', 'month'], schema: z.array(spendingSummarySchema) },
];
