import * as z from 'zod';

import { idSchema, mediaUrlSchema, timestampSchema } from '@/domain/documents/fields';
import { moderationFields } from '@/domain/moderation/moderationState';
import { refusalReasonSchema } from '@/domain/refusalReasons';
import { HOUR_MS } from '@/domain/time/durations';

export const REEL_CAPTION_MAX_LENGTH = 200;
export const REEL_KINDS = ['product', 'offer', 'update'] as const;

/** A reel that has been processing for this long counts as interrupted. */
export const PROCESSING_TIMEOUT_MS = HOUR_MS;
export const INTERRUPTED_REASON = 'reel_interrupted';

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
  /** The refusal's reason, while the status is `failed`. */
  failureReason: refusalReasonSchema.nullish(),
  ...moderationFields,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Reel = z.infer<typeof reelSchema>;

/** What the owner enters. */
export const reelDetailsSchema = reelSchema.pick({
  caption: true,
  kind: true,
  linkedListingId: true,
});
export type ReelDetails = z.infer<typeof reelDetailsSchema>;

export const confirmReelEndpoint = {
  name: 'confirmReel',
  input: z.strictObject({ reelId: idSchema, videoUrl: mediaUrlSchema }),
  output: z.null(),
};

/** What this device knows: it is uploading the reel, it started and stopped, or neither. */
export type LocalUploadState = 'running' | 'stopped' | 'none';

/** Returns whether a reel is stored as processing although nothing is uploading it. */
export function isReelInterrupted(reel: Reel, localState: LocalUploadState, now: number): boolean {
  if (reel.status !== 'processing' || localState === 'running') return false;
  return localState === 'stopped' || now - reel.updatedAt >= PROCESSING_TIMEOUT_MS;
}
