import * as z from 'zod';

import { mediaUrlSchema } from '@/domain/documents/fields';

import { mediaStatusSchema, VIDEO_CONTENT_TYPES } from './mediaFile';

const byteCountSchema = z.number().int().positive();

const uploadRequestSchema = z.discriminatedUnion('kind', [
  z.strictObject({
    kind: z.literal('photo'),
    byteCount: byteCountSchema,
    smallByteCount: byteCountSchema,
  }),
  z.strictObject({
    kind: z.literal('video'),
    byteCount: byteCountSchema,
    contentType: z.enum(VIDEO_CONTENT_TYPES),
  }),
]);
export type UploadRequest = z.infer<typeof uploadRequestSchema>;

/** One signed `PUT`. The signature also covers `Content-Length`, which the HTTP client sets. */
const uploadTargetSchema = z.object({ url: z.url(), headers: z.record(z.string(), z.string()) });
export type UploadTarget = z.infer<typeof uploadTargetSchema>;

const signedUploadSchema = z.object({
  url: mediaUrlSchema,
  target: uploadTargetSchema,
  /** `null` for a video. */
  smallTarget: uploadTargetSchema.nullable(),
});
export type SignedUpload = z.infer<typeof signedUploadSchema>;

export const signUploadEndpoint = {
  name: 'signUpload',
  input: uploadRequestSchema,
  output: signedUploadSchema,
};

export const removeMediaEndpoint = {
  name: 'removeMedia',
  input: z.strictObject({ url: mediaUrlSchema }),
  output: z.null(),
};

export const getMediaStatusEndpoint = {
  name: 'getMediaStatus',
  input: z.strictObject({ url: mediaUrlSchema }),
  output: mediaStatusSchema,
};
