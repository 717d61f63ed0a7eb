import * as z from 'zod';

const settingSchema = z.string().trim().min(1);

const configurationSchema = z.object({
  FIREBASE_API_KEY: settingSchema,
  FIREBASE_PROJECT_ID: settingSchema,
  FIREBASE_APP_ID: settingSchema,
  GOOGLE_WEB_CLIENT_ID: settingSchema,
  GOOGLE_IOS_CLIENT_ID: settingSchema,
  SUPPORT_EMAIL: z.email(),
  MEDIA_BASE_URL: z.url().transform((url) => url.replace(/\/$/, '')),
});

/** Throws an error that names each missing or invalid setting. */
export function parseConfiguration(settings: unknown): z.output<typeof configurationSchema> {
  const result = configurationSchema.safeParse(settings ?? {});
  if (result.success) return result.data;
  const names = result.error.issues.map((issue) => issue.path.join('.')).join(', ');
  throw new Error(`Missing or invalid build settings: ${names}`);
}
