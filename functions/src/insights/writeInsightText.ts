import * as logger from 'firebase-functions/logger';
import * as z from 'zod';

import type { SpendingReport } from '@/domain/bills/spendingReport';
import { INSIGHT_MODEL_TIMEOUT_MS } from '@/domain/insights/insight';
import { buildInsightFacts, listStoreNames } from '@/domain/insights/insightFacts';
import { findUnsupportedFigure, restoreStoreNames } from '@/domain/insights/insightText';

import type { LanguageModel } from '../languageModel/languageModel';

export const INSIGHT_TASK_NAME = 'spending_insight';

const INSTRUCTIONS = `You write the Insights card of a shopping app. The input holds one shopper's \
spending totals. Write two or three short sentences of plain English that tell the shopper ("you") \
what stands out. Give no advice, and never add or compare amounts in different currencies.

Write every figure, month and store as one of these tags, with its value copied exactly from the input:
- {amount INR 9920.5}: a currency and a total or monthlyAverage
- {percent 46}: a sharePercent
- {count 6}: periodMonths or a billCount
- {month 2026-12}: a month
- {store 1}: a store
Calculate nothing. Outside tags, use no digits, percent signs, number words, or words such as \
"half" and "twice". Name a category in ordinary words, such as "home essentials".

Example: Food is {percent 46} of your spending. {month 2026-12} was your highest month, at \
{amount INR 9920.5}.`;

const outputSchema = z.object({ text: z.string().min(1).max(600) });

/** Returns the model's text with store names restored, or `null` if it gives no usable text. */
export async function writeInsightText(
  languageModel: LanguageModel,
  report: SpendingReport,
): Promise<string | null> {
  const facts = buildInsightFacts(report);
  const output = await languageModel
    .generateJson({
      taskName: INSIGHT_TASK_NAME,
      instructions: INSTRUCTIONS,
      input: facts,
      outputSchema,
      timeoutMs: INSIGHT_MODEL_TIMEOUT_MS,
    })
    .catch((error: Error) => {
      logger.warn('The language model returned no insight', { errorName: error.name });
      return null;
    });
  if (!output) return null;

  if (findUnsupportedFigure(output.text, facts) !== null) {
    logger.warn('Rejected an insight with a figure that the totals do not support');
    return null;
  }
  return restoreStoreNames(output.text, listStoreNames(report));
}
