import * as z from 'zod';

import { currencySchema, idSchema, timestampSchema } from '@/domain/documents/fields';
import { amountSchema } from '@/domain/money/amount';
import { availabilitySchema } from '@/domain/products/availability';

export const REPLY_MESSAGE_MAX_LENGTH = 500;

/** The fields that an owner supplies and edits. */
export const replyDetailsSchema = z.object({
  message: z.string().trim().min(1).max(REPLY_MESSAGE_MAX_LENGTH),
  price: amountSchema.nullable(),
  availability: availabilitySchema,
});
export type ReplyDetails = z.infer<typeof replyDetailsSchema>;

export const replySchema = replyDetailsSchema.extend({
  id: idSchema,
  requirementId: idSchema,
  storeId: idSchema,
  currency: currencySchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Reply = z.infer<typeof replySchema>;

export type ReplyContent = ReplyDetails & Pick<Reply, 'currency'>;
