import { screen } from '@testing-library/react-native';

import { createBill } from '@/api/bills/billActions';
import { writeSampleBills } from '@/dev/seed/billDocuments';
import type { Bill } from '@/domain/bills/bill';
import { getMonthKey } from '@/domain/bills/calendarKeys';
import type { BillRequest } from '@/domain/bills/endpoints';
import type { Store } from '@/domain/stores/store';
import { formatMoney } from '@/locales/format';
import { formatMonthKey } from '@/locales/formatBills';

import { getAdminFirestore } from './adminSdk';
import { buildBillRequest } from './builders/bill';
import { fillField, pressButton } from './interactions';
import type { TestStoreOwner, TestUser } from './testUsers';
import { waitUntil } from './waitUntil';

/** Calls the `createBill` endpoint, by default for 2 × 100 with tax 18. */
export function sendBill(
  owner: TestStoreOwner,
  shopper: TestUser,
  overrides: Partial<BillRequest> = {},
): Promise<Bill> {
  return createBill(owner.backend, buildBillRequest(shopper.user.billCode, overrides));
}

/** Writes `billCount` bills of 10 each, with their summaries, without calling the endpoint. */
export async function writeTeaBills(
  { store }: TestStoreOwner,
  { user }: TestUser,
  billCount: number,
): Promise<void> {
  const items = [{ name: 'Tea', qty: 1, unitPrice: 10 }];
  const sample = { store, shopper: user, items, taxPercent: null };
  const samples = Array.from({ length: billCount }, (_, index) => ({
    ...sample,
    issuedAt: Date.now() - index,
  }));
  await writeSampleBills(getAdminFirestore(), samples);
}

/** Adds a line to Create Bill through the item sheet. */
export async function typeItem(name: string, quantity: string, price: string): Promise<void> {
  await pressButton('New item');
  await fillField('Item', name);
  await fillField('Quantity', quantity);
  await fillField('Price each', price);
  await pressButton('Add to bill');
  await screen.findByRole('button', { name: `Edit ${name}` });
}

/** Waits until the Bills tab shows `amount` for the current month in the store's time zone. */
export async function expectMonthTotal(
  { timeZone, currency }: Store,
  amount: number,
): Promise<void> {
  const month = formatMonthKey(getMonthKey(new Date(), timeZone));
  await waitUntil(() =>
    expect(screen.getByRole('heading', { name: month })).toHaveTextContent(
      `${month}${formatMoney(amount, currency)}`,
    ),
  );
}
