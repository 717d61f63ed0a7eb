import { screen } from '@testing-library/react-native';

import { createBill } from '@/api/bills/billActions';
import type { Bill } from '@/domain/bills/bill';
import { getMonthKey } from '@/domain/bills/calendarKeys';
import type { BillRequest } from '@/domain/bills/endpoints';
import type { Store } from '@/domain/stores/store';
import { formatMoney } from '@/locales/format';
import { formatMonthKey } from '@/locales/formatBills';

import { buildBillRequest } from './builders/bill';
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
