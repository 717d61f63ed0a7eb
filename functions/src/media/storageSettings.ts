import * as z from 'zod';

const baseUrlSchema = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/$/, ''));
const textSchema = z.string().trim().min(1);

const storageSettingsSchema = z.object({
  /** The bucket's S3-protocol address, in path style or virtual-hosted style. */
  MEDIA_BUCKET_URL: baseUrlSchema,
  /** Where the public reads the bucket's objects. The app has the same setting. */
  MEDIA_BASE_URL: baseUrlSchema,
  MEDIA_REGION: textSchema,
  MEDIA_ACCESS_KEY_ID: textSchema,
  MEDIA_SECRET_ACCESS_KEY: textSchema,
});
export type StorageSettings = z.output<typeof storageSettingsSchema>;

/** Throws an error that names each missing or invalid setting. */
export function parseStorageSettings(
  environment: Record<string, string | undefined>,
): StorageSettings {
  const result = storageSettingsSchema.safeParse(environment);
  if (result.success) return result.data;
  const names = result.error.issues.map((issue) => issue.path.join('.')).join(', ');
  throw new Error(`Missing or invalid media storage settings: ${names}`);
}
