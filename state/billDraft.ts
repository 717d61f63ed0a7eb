import * as z from 'zod';

import { billItemSchema } from '@/domain/bills/bill';
import { billDraftSchema } from '@/domain/bills/billForm';

import { defineAccountValue } from './accountValues';

export const billDraft = defineAccountValue('billDraft', billDraftSchema.nullable(), null);

export const recentBillItems = defineAccountValue('recentBillItems', z.array(billItemSchema), []);
