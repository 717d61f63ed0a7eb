import { aiSearchEndpoint } from '@/domain/search/searchQuery';

import { type Callable, defineCallable } from '../platform/callable';
import type { ServerServices } from '../serverServices';
import { interpretSearchText } from './interpretSearchText';

export function createSearchFunctions({ languageModel }: ServerServices): Record<string, Callable> {
  return {
    aiSearch: defineCallable(aiSearchEndpoint, (context, input) =>
      interpretSearchText(context, input, languageModel),
    ),
  };
}
