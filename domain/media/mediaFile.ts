import * as z from 'zod';

import { idSchema, mediaUrlSchema, timestampSchema } from '@/domain/documents/fields';
import { DAY_MS } from '@/domain/time/durations';

export const MEGABYTE = 1024 * 1024;

/** The longer side, in pixels, of each version of a photo. */
export const PHOTO_MAX_SIDES = { large: 1600, small: 480 };
export const PHOTO_CONTENT_TYPE = 'image/webp';
export const PHOTO_MAX_BYTE_COUNT = 5 * MEGABYTE;
export const SMALL_PHOTO_MAX_BYTE_COUNT = 1 * MEGABYTE;

export const VIDEO_CONTENT_TYPES = ['video/mp4', 'video/quicktime'] as const;
export type VideoContentType = (typeof VIDEO_CONTENT_TYPES)[number];
export const VIDEO_MAX_BYTE_COUNT = 100 * MEGABYTE;

/** How long an upload may wait in a form or a draft before a document refers to it. */
export const UNUSED_FILE_LIFETIME_MS = 7 * DAY_MS;

export const FILE_EXTENSIONS = {
  'image/webp': 'webp',
  'video/mp4': 'mp4',
  'video/quicktime': 'mov',
};

/** `missing` covers a file that is incomplete, removed or another user's. */
export const mediaStatusSchema = z.enum(['uploaded', 'missing']);
export type MediaStatus = z.infer<typeof mediaStatusSchema>;

/** The server's record of who owns an upload. */
export const mediaFileSchema = z.object({
  id: idSchema,
  /** `null` once the account is deleted, while an upload in progress could still store the file. */
  userId: idSchema.nullable(),
  kind: z.enum(['photo', 'video']),
  url: mediaUrlSchema,
  /** The storage keys: the file at `url` first, then a photo's small version. */
  objectKeys: z.array(z.string()),
  /** When the file is removed unless a document uses it; `null` once the sweep has found a use. */
  expiresAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});
export type MediaFile = z.infer<typeof mediaFileSchema>;

/** Returns the random ID in a media URL, or `null` for a URL of another form. */
export function parseMediaId(url: string): string | null {
  return /\/([0-9a-f]{32})\.\w+$/.exec(url)?.[1] ?? null;
}
