import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';

/** Increase it when persisted data changes shape; a cache of another version is dropped. */
const CACHE_VERSION = '1';

/** Spread into a query's options to keep its data on the device for offline use. */
export const PERSISTED_QUERY_OPTIONS = { meta: { isPersisted: true }, gcTime: Infinity };

type Storage = Parameters<typeof createAsyncStoragePersister>[0]['storage'];

/** A query whose refresh failed still has data worth keeping, which the default would drop. */
function shouldDehydrateQuery(query: Query): boolean {
  return query.meta?.isPersisted === true && query.state.data !== undefined;
}

/** Restores the cache from `storage` and keeps it saved. Returns the function that stops saving. */
export async function startQueryPersistence(
  queryClient: QueryClient,
  storage: Storage,
): Promise<() => void> {
  const options = {
    queryClient,
    persister: createAsyncStoragePersister({ storage, key: 'queries' }),
    buster: CACHE_VERSION,
  };
  await persistQueryClientRestore({
    ...options,
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  }).catch((error: unknown) => console.warn('Dropped an unreadable query cache', error));
  return persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: { shouldDehydrateQuery, shouldDehydrateMutation: () => false },
  });
}
