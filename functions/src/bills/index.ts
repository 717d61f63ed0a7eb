import { onDocumentWritten } from 'firebase-functions/firestore';

import { billSchema } from '@/domain/bills/bill';
import {
  createBillEndpoint,
  findShopperEndpoint,
  rejectBillEndpoint,
  replaceBillCodeEndpoint,
  voidBillEndpoint,
} from '@/domain/bills/endpoints';
import { parseDocuments } from '@/domain/documents/conversion';

import { createServerContext } from '../platform/admin';
import { defineCallable } from '../platform/callable';
import { createBill } from './createBill';
import { findShopper } from './findShopper';
import { rejectBill } from './rejectBill';
import { replaceBillCode } from './replaceBillCode';
import { hasWrongTotal, validateBillTotal } from './validateBillTotal';
import { voidBill } from './voidBill';

export const billFunctions = {
  findShopper: defineCallable(findShopperEndpoint, findShopper),
  createBill: defineCallable(createBillEndpoint, createBill),
  voidBill: defineCallable(voidBillEndpoint, voidBill),
  rejectBill: defineCallable(rejectBillEndpoint, rejectBill),
  replaceBillCode: defineCallable(replaceBillCodeEndpoint, replaceBillCode),
  validateBillTotal: onDocumentWritten(
    { document: 'bills/{billId}', retry: true },
    async (event) => {
      const snapshot = event.data?.after;
      if (snapshot?.exists && parseDocuments([snapshot], billSchema).some(hasWrongTotal)) {
        await validateBillTotal(createServerContext(), event.params.billId);
      }
    },
  ),
};
