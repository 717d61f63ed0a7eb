import * as z from 'zod';

import { idSchema, mediaUrlSchema, timestampSchema } from '@/domain/documents/fields';
import { categorySchema } from '@/domain/stores/category';

import { REPORT_REASONS } from './moderationState';
import { type ReportReason, reportReasonSchema, reportTargetSchema } from './report';

/** `deleted`: the item no longer existed when a moderator resolved its case. */
const RESOLVED_STATUSES = ['hidden', 'restored', 'dismissed', 'deleted'] as const;
const caseStatusSchema = z.enum(['open', ...RESOLVED_STATUSES]);
export type CaseStatus = z.infer<typeof caseStatusSchema>;

export const QUEUE_STATUSES = { open: ['open'], resolved: RESOLVED_STATUSES } as const;
export type QueueFilter = keyof typeof QUEUE_STATUSES;

/** The item as its latest reporter saw it. No field identifies or locates a requirement's author. */
const contentSnapshotSchema = z.object({
  title: z.string(),
  text: z.string(),
  imageUrls: z.array(mediaUrlSchema),
  videoUrl: mediaUrlSchema.nullable(),
  category: categorySchema,
  storeName: z.string().nullable(),
});
export type ContentSnapshot = z.infer<typeof contentSnapshotSchema>;

/** All the reports of one item, which share its status. It holds no user ID. */
export const moderationCaseSchema = z.object({
  id: z.string(),
  ...reportTargetSchema.shape,
  /** The store that published the item; `null` for a requirement. */
  storeId: idSchema.nullable(),
  snapshot: contentSnapshotSchema,
  reasonCounts: z.partialRecord(reportReasonSchema, z.number().int()),
  status: caseStatusSchema,
  /** The reason that the owner sees; `null` unless `status` is `hidden`. */
  hiddenReason: reportReasonSchema.nullable(),
  /** The time of the latest report or resolution. */
  updatedAt: timestampSchema,
});
export type ModerationCase = z.infer<typeof moderationCaseSchema>;

export const resolveReportEndpoint = {
  name: 'resolveReport',
  input: z.discriminatedUnion('action', [
    reportTargetSchema.extend({ action: z.literal('hide'), reason: reportReasonSchema }),
    reportTargetSchema.extend({ action: z.enum(['restore', 'dismiss']) }),
  ]),
  output: z.object({ status: z.enum(RESOLVED_STATUSES) }),
};
export type Resolution = z.infer<typeof resolveReportEndpoint.input>;
export type ResolutionResult = z.infer<typeof resolveReportEndpoint.output>;

export const ACTION_STATUSES = {
  hide: 'hidden',
  restore: 'restored',
  dismiss: 'dismissed',
} as const;

/** The actions that change a case in each status. */
export const AVAILABLE_ACTIONS: Record<CaseStatus, Resolution['action'][]> = {
  open: ['dismiss', 'hide'],
  hidden: ['restore'],
  restored: ['hide'],
  dismissed: ['hide'],
  deleted: [],
};

/** Returns the reasons that reporters gave, most frequent first. */
export function rankReasons({
  reasonCounts,
}: ModerationCase): { reason: ReportReason; count: number }[] {
  return REPORT_REASONS.map((reason) => ({ reason, count: reasonCounts[reason] ?? 0 }))
    .filter(({ count }) => count > 0)
    .sort((first, second) => second.count - first.count);
}
