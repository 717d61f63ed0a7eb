import { RESPONDERS } from '@/dev/functions/languageModel/responders';
import {
  createFixedModel,
  createRuleBasedModel,
  hangingModel,
} from '@/dev/functions/languageModel/standInModels';
import type { SearchQuery } from '@/domain/search/searchQuery';
import type { LanguageModel } from '@/functions/src/languageModel/languageModel';

/** A search with one of these texts reaches the stand-in of that name. */
export const FIXED_MODEL_TEXT = 'running shoes under 3000';
export const HANGING_MODEL_TEXT = 'blue shoes under 3000';

const FIXED_QUERY: SearchQuery = {
  category: 'fashion',
  keywords: ['running shoes'],
  priceMax: 3000,
  type: 'product',
};

function selectModel(input: unknown): LanguageModel {
  const inputJson = JSON.stringify(input);
  if (inputJson.includes(HANGING_MODEL_TEXT)) return hangingModel;
  if (inputJson.includes(FIXED_MODEL_TEXT)) return createFixedModel(FIXED_QUERY);
  return createRuleBasedModel(RESPONDERS);
}

/** All tests share one functions emulator, so each request's input selects its stand-in. */
export const testLanguageModel: LanguageModel = {
  generateJson: (request) => selectModel(request.input).generateJson(request),
};
