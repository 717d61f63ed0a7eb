import { setTimeout as sleep } from 'node:timers/promises';

export const WAIT_TIMEOUT_MS = 45_000;
const POLL_INTERVAL_MS = 100;

/** Retries `assertion` until it stops throwing, and rethrows its last error at the timeout. */
export async function waitUntil<Result>(
  assertion: () => Result | Promise<Result>,
  timeoutMs = WAIT_TIMEOUT_MS,
): Promise<Result> {
  const deadline = performance.now() + timeoutMs;
  while (true) {
    try {
      return await assertion();
    } catch (error) {
      if (performance.now() >= deadline) throw error;
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
