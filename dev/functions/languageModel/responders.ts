import { INTERPRETATION_TASK_NAME } from '@/domain/search/searchQuery';

import { respondToSearch } from './respondToSearch';
import type { Responder } from './standInModels';

/** The rule-based model's responder for each `taskName`. */
export const RESPONDERS: Record<string, Responder> = {
  [INTERPRETATION_TASK_NAME]: respondToSearch,
};
