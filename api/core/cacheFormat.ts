import { hashKey, partialMatchKey, type QueryKey } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import * as z from 'zod';

/** Android cannot read an AsyncStorage value of over 2 MB. */
const MAX_CACHE_BYTE_COUNT = 1_800_000;

/** How the data of the queries under `keyPrefix` is stored. */
export interface DataFormat<Data = unknown> {
  keyPrefix: QueryKey;
  schema: z.ZodType<Data>;
  /** Returns the part of `data` to store. */
  truncate?(data: Data): Data;
}

const storedCacheSchema = z.object({
  buster: z.string(),
  timestamp: z.number(),
  queries: z.array(
    z.object({ queryKey: z.array(z.unknown()), data: z.unknown(), dataUpdatedAt: z.number() }),
  ),
});
type StoredQuery = z.infer<typeof storedCacheSchema>['queries'][number];
type DehydratedQuery = PersistedClient['clientState']['queries'][number];

/** Returns the leading `items` whose JSON fits in `maxByteCount` bytes of UTF-8. */
export function limitByteCount<Item>(items: Item[], maxByteCount: number): Item[] {
  const encoder = new TextEncoder();
  let byteCount = 0;
  return items.filter((item) => {
    byteCount += encoder.encode(JSON.stringify(item)).length + ','.length;
    return byteCount <= maxByteCount;
  });
}

/** Keeps only data and its time. Past the size limit, it omits the queries of the last `formats`. */
export function serializeCache(
  { buster, timestamp, clientState }: PersistedClient,
  formats: DataFormat[],
): string {
  const queries = formats.flatMap((format) =>
    clientState.queries
      .filter(({ queryKey }) => partialMatchKey(queryKey, format.keyPrefix))
      .map(({ queryKey, state: { data, dataUpdatedAt } }) => ({
        queryKey,
        data: format.truncate ? format.truncate(data) : data,
        dataUpdatedAt,
      })),
  );
  return JSON.stringify({
    buster,
    timestamp,
    queries: limitByteCount(queries, MAX_CACHE_BYTE_COUNT),
  });
}

/** The query is invalidated, so that the first screen to use it refreshes it. */
function buildRestoredQuery({ queryKey, data, dataUpdatedAt }: StoredQuery): DehydratedQuery {
  return {
    queryKey,
    queryHash: hashKey(queryKey),
    dehydratedAt: dataUpdatedAt,
    meta: { isPersisted: true },
    state: {
      data,
      dataUpdatedAt,
      dataUpdateCount: 1,
      status: 'success',
      isInvalidated: true,
      error: null,
      errorUpdatedAt: 0,
      errorUpdateCount: 0,
      fetchStatus: 'idle',
      fetchMeta: null,
      fetchFailureCount: 0,
      fetchFailureReason: null,
    },
  };
}

/** Throws for a malformed `text`, and omits each query whose data does not match its format. */
export function deserializeCache(text: string, formats: DataFormat[]): PersistedClient {
  const { buster, timestamp, queries } = storedCacheSchema.parse(JSON.parse(text));
  const validQueries = queries.filter(({ queryKey, data }) =>
    formats.some(
      ({ keyPrefix, schema }) =>
        partialMatchKey(queryKey, keyPrefix) && schema.safeParse(data).success,
    ),
  );
  return {
    buster,
    timestamp,
    clientState: { mutations: [], queries: validQueries.map(buildRestoredQuery) },
  };
}
