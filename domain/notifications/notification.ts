import * as z from 'zod';

import { currencySchema, idSchema, timestampSchema } from '@/domain/documents/fields';
import { amountSchema } from '@/domain/money/amount';
import { categorySchema } from '@/domain/stores/category';

const baseNotificationSchema = z.object({
  id: idSchema,
  /** The recipient. */
  userId: idSchema,
  /** The store that replied or billed, or the recipient's own store for a new requirement. */
  storeId: idSchema,
  storeName: z.string(),
  category: categorySchema,
  isRead: z.boolean(),
  createdAt: timestampSchema,
});

export const notificationSchema = z.discriminatedUnion('kind', [
  baseNotificationSchema.extend({
    kind: z.enum(['requirement', 'reply']),
    requirementId: idSchema,
    /** The text of the requirement or of the reply. */
    text: z.string(),
  }),
  baseNotificationSchema.extend({
    kind: z.enum(['bill', 'bill_void']),
    billId: idSchema,
    total: amountSchema,
    currency: currencySchema,
  }),
]);
export type Notification = z.infer<typeof notificationSchema>;
export type NotificationKind = Notification['kind'];

type OmitGeneratedFields<Variant> = Variant extends unknown
  ? Omit<Variant, 'id' | 'isRead'>
  : never;
export type NotificationDetails = OmitGeneratedFields<Notification>;

/** `sourceId` is the ID of the inbox entry, reply or bill, so that one event notifies once. */
export function getNotificationId(kind: NotificationKind, sourceId: string): string {
  return `${kind}_${sourceId}`;
}
