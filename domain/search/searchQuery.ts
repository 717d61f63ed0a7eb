import * as z from 'zod';

import { amountSchema } from '@/domain/money/amount';
import { categorySchema } from '@/domain/stores/category';

export const SEARCH_TEXT_MAX_LENGTH = 200;
/** How long the app waits for the model's interpretation. */
export const INTERPRETATION_TIMEOUT_MS = 8000;
export const INTERPRETATION_TASK_NAME = 'search_query';

export const MAX_KEYWORD_COUNT = 12;

export const RESULT_TYPES = ['product', 'store', 'offer'] as const;
export type ResultType = (typeof RESULT_TYPES)[number];

/** What a search text means. `null` stands for a part that the text does not state. */
export const searchQuerySchema = z.object({
  category: categorySchema.nullable(),
  keywords: z.array(z.string().max(SEARCH_TEXT_MAX_LENGTH)).max(MAX_KEYWORD_COUNT),
  priceMax: amountSchema.nullable(),
  type: z.enum(RESULT_TYPES).nullable(),
});
export type SearchQuery = z.infer<typeof searchQuerySchema>;

export const aiSearchEndpoint = {
  name: 'aiSearch',
  input: z.strictObject({ text: z.string().trim().min(1).max(SEARCH_TEXT_MAX_LENGTH) }),
  output: searchQuerySchema,
};
