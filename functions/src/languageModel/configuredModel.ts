import * as z from 'zod';

import { baseUrlSettingSchema, parseSettings, textSettingSchema } from '@/domain/settings';

import { createChatCompletionsModel } from './chatCompletionsModel';
import type { LanguageModel } from './languageModel';

const settingsSchema = z.object({
  LANGUAGE_MODEL_BASE_URL: baseUrlSettingSchema,
  LANGUAGE_MODEL_NAME: textSettingSchema,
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

  const settings = parseSettings(settingsSchema, environment);
  return createChatCompletionsModel({
    baseUrl: settings.LANGUAGE_MODEL_BASE_URL,
    modelName: settings.LANGUAGE_MODEL_NAME,
    apiKey: settings.LANGUAGE_MODEL_API_KEY || null,
  });
}
