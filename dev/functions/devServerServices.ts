import { createConfiguredModel } from '@/functions/src/languageModel/configuredModel';
import type { ServerServices } from '@/functions/src/serverServices';

import { RESPONDERS } from './languageModel/responders';
import { createRuleBasedModel } from './languageModel/standInModels';

export const devServerServices: ServerServices = {
  objectStorage: null,
  languageModel: createConfiguredModel(process.env) ?? createRuleBasedModel(RESPONDERS),
};
