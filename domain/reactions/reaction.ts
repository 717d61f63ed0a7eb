import * as z from 'zod';

import { idSchema, timestampSchema } from '@/domain/documents/fields';
import { getListingId, LISTING_TYPES } from '@/domain/listings/listing';

const reactionKeySchema = z.strictObject({
  kind: z.enum(['like', 'save']),
  targetType: z.enum(LISTING_TYPES),
  targetId: idSchema,
});
export type ReactionKey = z.infer<typeof reactionKeySchema>;
export type ReactionKind = ReactionKey['kind'];

export const reactionSchema = z.object({
  ...reactionKeySchema.shape,
  id: z.string(),
  userId: idSchema,
  /** Lets one `in` query cover targets of several types. */
  listingId: z.string(),
  createdAt: timestampSchema,
});
export type Reaction = z.infer<typeof reactionSchema>;

export function buildReaction(userId: string, key: ReactionKey, createdAt: number): Reaction {
  const listingId = getListingId(key.targetType, key.targetId);
  return { ...key, id: `${userId}_${key.kind}_${listingId}`, userId, listingId, createdAt };
}

export const setReactionEndpoint = {
  name: 'setReaction',
  input: reactionKeySchema
    .extend({ isActive: z.boolean() })
    .refine(({ kind, targetType }) => kind === 'save' || targetType !== 'store', {
      error: 'kind must be save when targetType is store; received like',
    }),
  /** `likeCount` is the target's count after the change; 0 for a store or a deleted target. */
  output: z.object({ likeCount: z.number().int() }),
};
