import * as z from 'zod';

import { idSchema } from '@/domain/documents/fields';

/** Bounds the profile's size, and the reads of the list of blocked stores. */
export const MAX_BLOCKED_STORE_COUNT = 200;

export const setBlockEndpoint = {
  name: 'setBlock',
  input: z.strictObject({ storeId: idSchema, isBlocked: z.boolean() }),
  output: z.null(),
};
export type BlockInput = z.infer<typeof setBlockEndpoint.input>;

/** Returns `storeIds` with `storeId` present or absent. The oldest block comes first. */
export function applyBlock(storeIds: string[], { storeId, isBlocked }: BlockInput): string[] {
  return isBlocked ? [...new Set([...storeIds, storeId])] : storeIds.filter((id) => id !== storeId);
}
