import type { Backend } from '@/services/backend/types';

import { MAX_DISJUNCTION_COUNT } from './reads';

/** Long enough for a list to mount its visible rows. */
const BATCH_WINDOW_MS = 20;

interface Batch<Result> {
  keys: Set<string>;
  result: Promise<Result>;
}

/**
 * Returns a reader that merges the keys requested at about the same time into one `fetchBatch`
 * call, with no more keys than an `in` filter accepts. Each caller receives its batch's result.
 */
export function createBatchedRead<Result>(
  fetchBatch: (backend: Backend, keys: string[]) => Promise<Result>,
): (backend: Backend, key: string) => Promise<Result> {
  const openBatches = new WeakMap<Backend, Batch<Result>>();

  function openBatch(backend: Backend): Batch<Result> {
    const keys = new Set<string>();
    const result = new Promise((resolve) => setTimeout(resolve, BATCH_WINDOW_MS)).then(() => {
      if (openBatches.get(backend)?.keys === keys) openBatches.delete(backend);
      return fetchBatch(backend, [...keys]);
    });
    openBatches.set(backend, { keys, result });
    return { keys, result };
  }

  return (backend, key) => {
    const batch = openBatches.get(backend) ?? openBatch(backend);
    batch.keys.add(key);
    if (batch.keys.size === MAX_DISJUNCTION_COUNT) openBatches.delete(backend);
    return batch.result;
  };
}
