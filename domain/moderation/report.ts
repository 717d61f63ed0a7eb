import * as z from 'zod';

import { idSchema } from '@/domain/documents/fields';
import { LISTING_TYPES } from '@/domain/listings/listing';
import { HOUR_MS } from '@/domain/time/durations';

import { REPORT_REASONS } from './moderationState';

/** Bounds the profile's size. Past it, the oldest entry of `reportedContentIds` is evicted. */
export const MAX_REPORTED_CONTENT_COUNT = 500;
export const REPORT_RATE_LIMIT = { name: 'reportContent', maxCount: 20, windowMs: HOUR_MS };

export const reportReasonSchema = z.enum(REPORT_REASONS);
export type ReportReason = z.infer<typeof reportReasonSchema>;

export const reportTargetSchema = z.strictObject({
  targetType: z.enum([...LISTING_TYPES, 'requirement']),
  targetId: idSchema,
});
export type ReportTarget = z.infer<typeof reportTargetSchema>;

/** One user's report of one item. Its outcome is the status of the item's moderation case. */
export interface Report extends ReportTarget {
  id: string;
  /** The reporter. */
  userId: string;
  /** The store that published the item; `null` for a requirement. */
  storeId: string | null;
  reason: ReportReason;
  createdAt: number;
}

export const reportContentEndpoint = {
  name: 'reportContent',
  input: reportTargetSchema.extend({ reason: reportReasonSchema }),
  output: z.null(),
};
export type ReportInput = z.infer<typeof reportContentEndpoint.input>;

/** Returns the ID of the item's case, which is also its entry in `reportedContentIds`. */
export function getContentId({ targetType, targetId }: ReportTarget): string {
  return `${targetType}_${targetId}`;
}

export function getReportId(userId: string, target: ReportTarget): string {
  return `${userId}_${getContentId(target)}`;
}

export function addReportedContent(contentIds: string[], target: ReportTarget): string[] {
  return [...new Set([...contentIds, getContentId(target)])].slice(-MAX_REPORTED_CONTENT_COUNT);
}
