import * as z from 'zod';

import { baseUrlSettingSchema, parseSettings, textSettingSchema } from '@/domain/settings';

const storageSettingsSchema = z.object({
  /** The bucket's S3-protocol address, in path style or virtual-hosted style. */
  MEDIA_BUCKET_URL: baseUrlSettingSchema,
  /** Where the public reads the bucket's objects. The app has the same setting. */
  MEDIA_BASE_URL: baseUrlSettingSchema,
  MEDIA_REGION: textSettingSchema,
  MEDIA_ACCESS_KEY_ID: textSettingSchema,
  MEDIA_SECRET_ACCESS_KEY: textSettingSchema,
});
export type StorageSettings = z.output<typeof storageSettingsSchema>;

export function parseStorageSettings(
  environment: Record<string, string | undefined>,
): StorageSettings {
  return parseSettings(storageSettingsSchema, environment);
}
