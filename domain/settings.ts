import * as z from 'zod';

export const textSettingSchema = z.string().trim().min(1);

/** An HTTP address, without its trailing slash. */
export const baseUrlSettingSchema = z
  .url({ protocol: /^https?$/ })
  .transform((url) => url.replace(/\/$/, ''));

/** Throws an error that names each missing or invalid setting, and never its value. */
export function parseSettings<Settings>(schema: z.ZodType<Settings>, values: unknown): Settings {
  const result = schema.safeParse(values);
  if (result.success) return result.data;
  const names = result.error.issues.map((issue) => issue.path.join('.')).join(', ');
  throw new Error(`Missing or invalid settings: ${names}`);
}
