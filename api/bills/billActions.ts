import { callEndpoint } from '@/api/core/callEndpoint';
import type { Bill } from '@/domain/bills/bill';
import {
  type BillRequest,
  createBillEndpoint,
  findShopperEndpoint,
  rejectBillEndpoint,
  replaceBillCodeEndpoint,
  voidBillEndpoint,
} from '@/domain/bills/endpoints';
import type { Backend } from '@/services/backend/types';

export function findShopper(backend: Backend, code: string): Promise<{ firstName: string }> {
  return callEndpoint(backend, findShopperEndpoint, { code });
}

export function createBill(backend: Backend, request: BillRequest): Promise<Bill> {
  return callEndpoint(backend, createBillEndpoint, request);
}

export function voidBill(backend: Backend, billId: string): Promise<Bill> {
  return callEndpoint(backend, voidBillEndpoint, { billId });
}

export function rejectBill(backend: Backend, billId: string): Promise<null> {
  return callEndpoint(backend, rejectBillEndpoint, { billId });
}

export function replaceBillCode(backend: Backend): Promise<{ billCode: string }> {
  return callEndpoint(backend, replaceBillCodeEndpoint, {});
}
