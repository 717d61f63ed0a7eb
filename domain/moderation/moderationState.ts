import * as z from 'zod';

export const REPORT_REASONS = ['spam', 'misleading', 'offensive', 'illegal', 'other'] as const;

/** Fields of every document that a moderator can hide. Only the server changes them. */
export const moderationFields = {
  moderationStatus: z.enum(['visible', 'hidden']),
  moderationReason: z.enum(REPORT_REASONS).nullable(),
};

export const INITIAL_MODERATION_STATE = {
  moderationStatus: 'visible',
  moderationReason: null,
} as const;
