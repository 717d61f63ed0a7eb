import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { type DataFormat, deserializeCache, serializeCache } from './cacheFormat';

/** Increase it when persisted data changes its meaning; a cache of another version is dropped. */
const CACHE_VERSION = '1';

/**
 * Spread into a query's options to keep its data on the device for offline use. Its key also needs
 * an entry in `PERSISTED_DATA_FORMATS`.
 */
export const PERSISTED_QUERY_OPTIONS = { meta: { isPersisted: true }, gcTime: Infinity };

type Storage = Parameters<typeof createAsyncStoragePersister>[0]['storage'];

/** A query whose refresh failed still has data worth keeping, which the default would drop. */
function shouldDehydrateQuery(query: Pick<Query, 'meta' | 'state'>): boolean {
  return query.meta?.isPersisted === true && query.state.data !== undefined;
}

/** Restores the cache from `storage` and keeps it saved. Returns the function that stops saving. */
export async function startQueryPersistence(
  queryClient: QueryClient,
  storage: Storage,
  formats: DataFormat[],
): Promise<() => void> {
  const persister = createAsyncStoragePersister({
    storage,
    key: 'queries',
    serialize: (client) => serializeCache(client, formats),
    deserialize: (text) => deserializeCache(text, formats),
  });
  const options = { queryClient, persister, buster: CACHE_VERSION };
  await persistQueryClientRestore({
    ...options,
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  }).catch((error: unknown) => console.warn('Dropped an unreadable query cache', error));

  // The library's own subscription would rewrite the whole cache at every change of any query.
  return queryClient.getQueryCache().subscribe((event) => {
    const hasNewData = event.type === 'updated' && event.action.type === 'success';
    if (!hasNewData || !shouldDehydrateQuery(event.query)) return;
    void persistQueryClientSave({
      ...options,
      dehydrateOptions: { shouldDehydrateQuery, shouldDehydrateMutation: () => false },
    });
  });
}
