import * as z from 'zod';

import { createChatCompletionsModel } from './chatCompletionsModel';
import type { LanguageModel } from './languageModel';

const settingsSchema = z.object({
  LANGUAGE_MODEL_BASE_URL: z.url({ protocol: /^https?$/ }),
  LANGUAGE_MODEL_NAME: z.string().trim().min(1),
  LANGUAGE_MODEL_API_KEY: z.string().trim().optional(),
});

/**
 * Returns the model that `environment` configures, or `null` when it names neither an address nor
 * a model. Throws an error that names each missing or invalid setting of a partial configuration.
 */
export function createConfiguredModel(
  environment: Record<string, string | undefined>,
): LanguageModel | null {
  if (!environment.LANGUAGE_MODEL_BASE_URL && !environment.LANGUAGE_MODEL_NAME) return null;

  const { data: settings, error } = settingsSchema.safeParse(environment);
  if (!settings) {
    const names = error.issues.map((issue) => issue.path.join('.')).join(', ');
    throw new Error(`Missing or invalid language model settings: ${names}`);
  }
  return createChatCompletionsModel({
    baseUrl: settings.LANGUAGE_MODEL_BASE_URL.replace(/\/$/, ''),
    modelName: settings.LANGUAGE_MODEL_NAME,
    apiKey: settings.LANGUAGE_MODEL_API_KEY || null,
  });
}
