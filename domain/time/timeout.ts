import { RefusalError } from '@/domain/refusal';

/** Rejects with the reason `timeout` after `timeoutMs`. The operation itself is not aborted. */
export function applyTimeout<T>(operation: Promise<T>, timeoutMs: number): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new RefusalError('timeout', `Operation exceeded timeoutMs ${timeoutMs}`)),
      timeoutMs,
    );
    operation.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
