import { INTERPRETATION_TASK_NAME } from '@/domain/search/searchQuery';
import { INSIGHT_TASK_NAME } from '@/functions/src/insights/writeInsightText';

import { respondToSearch } from './respondToSearch';
import { respondWithInsight } from './respondWithInsight';
import type { Responder } from './standInModels';

/** The rule-based model's responder for each `taskName`. */
export const RESPONDERS: Record<string, Responder> = {
  [INTERPRETATION_TASK_NAME]: respondToSearch,
  [INSIGHT_TASK_NAME]: respondWithInsight,
};
