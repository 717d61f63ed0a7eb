import { onlineManager } from '@tanstack/react-query';
import { FirebaseError } from 'firebase/app';
import * as z from 'zod';

import { RefusalError } from '@/domain/refusal';
import { refusalReasonSchema } from '@/domain/refusalReasons';
import { applyTimeout } from '@/domain/time/timeout';

export const REQUEST_TIMEOUT_MS = 20_000;

const UNREACHABLE_CODES = [
  'unavailable',
  'deadline-exceeded',
  'auth/network-request-failed',
  'functions/unavailable',
  'functions/deadline-exceeded',
  // The SDK reports a failed HTTP request as an internal error.
  'functions/internal',
];

const callableRefusalSchema = z.object({
  details: z.object({
    reason: refusalReasonSchema,
    values: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
  }),
});

export function isPermissionDenied(error: unknown): boolean {
  return error instanceof FirebaseError && error.code === 'permission-denied';
}

/** Returns a `RefusalError` for a failure that has a known cause, and otherwise `error` itself. */
function convertError(error: unknown): unknown {
  if (!(error instanceof FirebaseError)) return error;
  const details = callableRefusalSchema.safeParse(error).data?.details;
  if (details) return new RefusalError(details.reason, error.message, details.values);
  if (UNREACHABLE_CODES.includes(error.code)) return new RefusalError('unreachable', error.message);
  return error;
}

/** Runs a backend request that is refused while offline and never waits past `timeoutMs`. */
export async function sendRequest<T>(
  startRequest: () => Promise<T>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<T> {
  if (!onlineManager.isOnline()) throw new RefusalError('offline', 'The device is offline');
  try {
    return await applyTimeout(startRequest(), timeoutMs);
  } catch (error) {
    throw convertError(error);
  }
}
