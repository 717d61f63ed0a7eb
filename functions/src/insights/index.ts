import { aiInsightsEndpoint } from '@/domain/insights/insight';

import { type Callable, defineCallable } from '../platform/callable';
import type { ServerServices } from '../serverServices';
import { generateInsights } from './generateInsights';

export function createInsightFunctions({
  languageModel,
}: ServerServices): Record<string, Callable> {
  return {
    aiInsights: defineCallable(aiInsightsEndpoint, (context, input) =>
      generateInsights(context, input, languageModel),
    ),
  };
}
