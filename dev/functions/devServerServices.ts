import { createConfiguredModel } from '@/functions/src/languageModel/configuredModel';
import type { ServerServices } from '@/functions/src/serverServices';

import { RESPONDERS } from './languageModel/responders';
import { createRuleBasedModel } from './languageModel/standInModels';
import { videoInspectorStandIn } from './videoInspectorStandIn';

export const devServerServices: ServerServices = {
  objectStorage: null,
  inspectVideo: videoInspectorStandIn,
  languageModel: createConfiguredModel(process.env) ?? createRuleBasedModel(RESPONDERS),
};
