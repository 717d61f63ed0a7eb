import * as z from 'zod';

import { VIDEO_CONTENT_TYPES } from '@/domain/media/mediaFile';

/** A reel's files on the owner's device, kept for a retry. */
export const reelFilesSchema = z.object({
  video: z.object({
    kind: z.literal('video'),
    uri: z.string(),
    contentType: z.enum(VIDEO_CONTENT_TYPES),
  }),
  thumbnail: z.object({ kind: z.literal('photo'), uri: z.string(), smallUri: z.string() }),
  /** Set once the whole video is stored, so that a retry only confirms it. */
  uploadedVideoUrl: z.string().optional(),
});
export type ReelFiles = z.infer<typeof reelFilesSchema>;
