import * as z from 'zod';

import { idSchema, mediaUrlSchema, timestampSchema } from '@/domain/documents/fields';
import { moderationFields } from '@/domain/moderation/moderationState';

export const REEL_CAPTION_MAX_LENGTH = 200;
export const REEL_KINDS = ['product', 'offer', 'update'] as const;

export const reelSchema = z.object({
  id: idSchema,
  storeId: idSchema,
  /** `null` until `confirmReel` accepts the upload. */
  videoUrl: mediaUrlSchema.nullable(),
  thumbUrl: mediaUrlSchema.nullable(),
  caption: z.string().trim().max(REEL_CAPTION_MAX_LENGTH),
  kind: z.enum(REEL_KINDS),
  /** The listing of the product or offer that the reel shows. */
  linkedListingId: idSchema.nullable(),
  likeCount: z.number().int(),
  status: z.enum(['processing', 'live', 'failed', 'removed']),
  ...moderationFields,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Reel = z.infer<typeof reelSchema>;
