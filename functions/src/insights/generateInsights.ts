import type * as z from 'zod';

import { getMonthKey, listMonthKeys } from '@/domain/bills/calendarKeys';
import {
  buildSpendingReport,
  type SpendingPeriod,
  type SpendingReport,
} from '@/domain/bills/spendingReport';
import { spendingSummarySchema } from '@/domain/bills/summaries';
import {
  convertToDocumentData,
  parseDocument,
  parseDocuments,
} from '@/domain/documents/conversion';
import {
  type aiInsightsEndpoint,
  getInsightId,
  type Insight,
  INSIGHT_MIN_BILL_COUNT,
  insightSchema,
} from '@/domain/insights/insight';
import { RefusalError } from '@/domain/refusal';
import { HOUR_MS } from '@/domain/time/durations';

import type { LanguageModel } from '../languageModel/languageModel';
import type { UserContext } from '../platform/callable';
import { consumeRateLimit, type RateLimit } from '../platform/rateLimit';
import { writeInsightText } from './writeInsightText';

const GENERATION_LIMIT: RateLimit = { name: 'aiInsights', maxCount: 30, windowMs: HOUR_MS };

async function fetchSpendingReport(
  { firestore, userId }: UserContext,
  period: SpendingPeriod,
): Promise<SpendingReport> {
  const { docs } = await firestore
    .collection('spendingSummaries')
    .where('userId', '==', userId)
    .where('monthKey', 'in', listMonthKeys(period.lastMonthKey, period.months))
    .get();
  return buildSpendingReport(parseDocuments(docs, spendingSummarySchema), period);
}

/** The model takes seconds, in which the account's deletion may have begun. */
async function saveInsight({ firestore, userId }: UserContext, insight: Insight): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const profile = await transaction.get(firestore.collection('users').doc(userId));
    if (profile.get('isDeleting') !== false) return;
    transaction.set(firestore.doc(`insights/${insight.id}`), convertToDocumentData(insight));
  });
}

/** Returns the stored insight while the period's bills are unchanged, and otherwise a new one. */
export async function generateInsights(
  context: UserContext,
  input: z.output<typeof aiInsightsEndpoint.input>,
  languageModel: LanguageModel | null,
): Promise<Insight | null> {
  const { firestore, userId, now } = context;
  const { months, lastMonthKey = getMonthKey(new Date(now), 'UTC') } = input;
  const report = await fetchSpendingReport(context, { months, lastMonthKey });
  if (report.billCount < INSIGHT_MIN_BILL_COUNT) {
    throw new RefusalError(
      'too_few_bills',
      `Insights require ${INSIGHT_MIN_BILL_COUNT} issued bills; billCount is ${report.billCount}`,
    );
  }

  const id = getInsightId(userId, months);
  const storedInsight = parseDocument(await firestore.doc(`insights/${id}`).get(), insightSchema);
  if (storedInsight?.fingerprint === report.fingerprint) return storedInsight;
  if (!languageModel) return null;

  await consumeRateLimit(context, GENERATION_LIMIT);
  const text = await writeInsightText(languageModel, report);
  if (text === null) return null;

  const insight = {
    id,
    userId,
    periodMonths: months,
    generatedAt: now,
    text,
    basedOnBillCount: report.billCount,
    fingerprint: report.fingerprint,
  };
  await saveInsight(context, insight);
  return insight;
}
