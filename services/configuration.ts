import * as z from 'zod';

import { baseUrlSettingSchema, parseSettings, textSettingSchema } from '@/domain/settings';

const configurationSchema = z.object({
  FIREBASE_API_KEY: textSettingSchema,
  FIREBASE_PROJECT_ID: textSettingSchema,
  FIREBASE_APP_ID: textSettingSchema,
  GOOGLE_WEB_CLIENT_ID: textSettingSchema,
  GOOGLE_IOS_CLIENT_ID: textSettingSchema,
  SUPPORT_EMAIL: z.email(),
  MEDIA_BASE_URL: baseUrlSettingSchema,
});

export function parseConfiguration(settings: unknown): z.output<typeof configurationSchema> {
  return parseSettings(configurationSchema, settings ?? {});
}
