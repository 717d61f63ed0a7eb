import * as z from 'zod';

import { monthKeySchema } from '@/domain/bills/calendarKeys';
import { periodMonthsSchema } from '@/domain/bills/spendingReport';
import { idSchema, timestampSchema } from '@/domain/documents/fields';

export const INSIGHT_MIN_BILL_COUNT = 3;
export const INSIGHT_MODEL_TIMEOUT_MS = 15_000;

export const insightSchema = z.object({
  id: idSchema,
  userId: idSchema,
  periodMonths: periodMonthsSchema,
  generatedAt: timestampSchema,
  /** Figures are tags, such as `{amount INR 9920}`, which the app formats for its locale. */
  text: z.string(),
  basedOnBillCount: z.number().int(),
  /** The `fingerprint` of the spending report that the text describes. */
  fingerprint: z.string(),
});
export type Insight = z.infer<typeof insightSchema>;

export function getInsightId(userId: string, periodMonths: number): string {
  return `${userId}_${periodMonths}`;
}

export const aiInsightsEndpoint = {
  name: 'aiInsights',
  input: z.strictObject({
    months: periodMonthsSchema,
    /** The shopper's current month. It defaults to the current month in UTC. */
    lastMonthKey: monthKeySchema.optional(),
  }),
  /** `null` when no model is configured, or it gave no usable text. */
  output: insightSchema.nullable(),
};
