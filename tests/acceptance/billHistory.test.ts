import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen } from '@testing-library/react-native';

import { voidBill } from '@/api/bills/billActions';
import { writeSampleBills } from '@/dev/seed/billDocuments';
import { filesStandIn } from '@/dev/standIns/filesStandIn';
import { getAdminFirestore } from '@/tests/support/adminSdk';
import { expectMonthTotal, sendBill } from '@/tests/support/billScreens';
import { pressButton } from '@/tests/support/interactions';
import { setNetworkType } from '@/tests/support/mocks/network';
import { renderApp } from '@/tests/support/renderApp';
import {
  createTestStoreOwner,
  createTestUser,
  type TestStoreOwner,
  type TestUser,
} from '@/tests/support/testUsers';
import { waitUntil } from '@/tests/support/waitUntil';

let owner: TestStoreOwner;
let shopper: TestUser;

beforeEach(async () => {
  [owner, shopper] = await Promise.all([createTestStoreOwner(), createTestUser()]);
});

describe('Bills', () => {
  it.each(['Fashion', 'Stride'])('narrows the list and its total to %s', async (filterName) => {
    const shoeStoreOwner = await createTestStoreOwner({ name: 'Stride', category: 'fashion' });
    await sendBill(shoeStoreOwner, shopper, { tax: 0 });
    await sendBill(owner, shopper);
    await renderApp({ signedInAs: shopper, path: '/bills' });
    await expectMonthTotal(owner.store, 418);

    await pressButton('Filter');
    fireEvent.press(await screen.findByLabelText(filterName));

    await expectMonthTotal(owner.store, 200);
    expect(screen.queryByRole('button', { name: /^Corner Bakery · ₹218/ })).not.toBeOnTheScreen();
  });

  it('shows the month’s full total, and loads the bills past the first page', async () => {
    const samples = Array.from({ length: 31 }, (_, index) => ({
      store: owner.store,
      shopper: shopper.user,
      items: [{ name: 'Tea', qty: 1, unitPrice: 10 }],
      taxPercent: null,
      issuedAt: Date.now() - index,
    }));
    await writeSampleBills(getAdminFirestore(), samples);
    await renderApp({ signedInAs: shopper, path: '/bills' });
    await expectMonthTotal(owner.store, 310);
    const getList = () => screen.UNSAFE_getByType(FlashList);

    await waitUntil(() => {
      getList().props.onEndReached();
      expect(new Set(getList().props.data.map((row: { id: string }) => row.id)).size).toBe(32);
    });
  });

  it('updates an open list when the store voids a bill', async () => {
    const { id } = await sendBill(owner, shopper);
    await renderApp({ signedInAs: shopper, path: '/bills' });
    await expectMonthTotal(owner.store, 218);

    await voidBill(owner.backend, id);

    await expectMonthTotal(owner.store, 0);
  });

  it('takes a rejected bill out of the history', async () => {
    await sendBill(owner, shopper);
    await renderApp({ signedInAs: shopper, path: '/bills' });

    await pressButton(/^Corner Bakery · ₹218/);
    await pressButton('This isn’t my bill');
    await pressButton('Remove bill');

    expect(
      await screen.findByText('No bills yet — show your bill code at a participating store'),
    ).toBeOnTheScreen();
  });

  it('opens a bill from the list while offline', async () => {
    await sendBill(owner, shopper);
    await renderApp({ signedInAs: shopper, path: '/bills' });
    await expectMonthTotal(owner.store, 218);
    setNetworkType('NONE');

    await pressButton(/^Corner Bakery · ₹218/);

    expect(await screen.findByText('2 × ₹100.00')).toBeOnTheScreen();
  });

  it('exports the bills as CSV', async () => {
    await sendBill(owner, shopper);
    const shareText = jest.fn().mockResolvedValue(undefined);
    const files = { ...filesStandIn, shareText };
    await renderApp({ signedInAs: shopper, path: '/bills', services: { files } });

    await pressButton('Export all bills as CSV');

    await waitUntil(() => expect(shareText).toHaveBeenCalled());
    expect(shareText.mock.calls[0][0].text).toContain('Butter croissant (2 × 100),18,218,218,INR');
  });
});

describe('Activity', () => {
  it.each(['New bill from Corner Bakery', 'Corner Bakery voided a bill'])(
    'opens the receipt from the row “%s”',
    async (title) => {
      await voidBill(owner.backend, (await sendBill(owner, shopper)).id);
      await renderApp({ signedInAs: shopper, path: '/activity' });

      await pressButton(title);

      expect(await screen.findByText('2 × ₹100.00')).toBeOnTheScreen();
    },
  );

  it('marks a bill as read when it is opened from Bills', async () => {
    const { id } = await sendBill(owner, shopper);
    await renderApp({ signedInAs: shopper, path: '/bills' });

    await pressButton(/^Corner Bakery · ₹218/);

    const notification = getAdminFirestore().doc(`notifications/bill_${id}`);
    await waitUntil(async () => expect((await notification.get()).get('isRead')).toBe(true));
  });
});
