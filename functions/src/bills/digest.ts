import { createHash } from 'node:crypto';

const DIGEST_LENGTH = 32;

/** Returns a stable one-way digest of JSON `values`, which is also a valid document ID. */
export function computeDigest(...values: unknown[]): string {
  return createHash('sha256').update(JSON.stringify(values)).digest('hex').slice(0, DIGEST_LENGTH);
}
