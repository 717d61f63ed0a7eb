import * as z from 'zod';

import { idSchema, timestampSchema } from '@/domain/documents/fields';

/** Bounds the profile's size, and the queries of a feed, which take 30 store IDs each. */
export const MAX_FOLLOWED_STORE_COUNT = 300;

export const followSchema = z.object({
  id: z.string(),
  userId: idSchema,
  storeId: idSchema,
  createdAt: timestampSchema,
});
export type Follow = z.infer<typeof followSchema>;

export function buildFollow(userId: string, storeId: string, createdAt: number): Follow {
  return { id: `${userId}_${storeId}`, userId, storeId, createdAt };
}

/** Returns `storeIds` with `storeId` present or absent. The oldest follow comes first. */
export function applyFollow(storeIds: string[], storeId: string, isFollowing: boolean): string[] {
  if (!isFollowing) return storeIds.filter((id) => id !== storeId);
  return storeIds.includes(storeId) ? storeIds : [...storeIds, storeId];
}

export const setFollowEndpoint = {
  name: 'setFollow',
  input: z.strictObject({ storeId: idSchema, isFollowing: z.boolean() }),
  /** `followerCount` is the store's count after the change; 0 for a deleted store. */
  output: z.object({ followerCount: z.number().int() }),
};
