import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen } from '@testing-library/react-native';

import { voidBill } from '@/api/bills/billActions';
import { codeScannerStandIn } from '@/dev/standIns/codeScannerStandIn';
import { filesStandIn } from '@/dev/standIns/filesStandIn';
import { billDraft } from '@/state/billDraft';
import { getAdminFirestore } from '@/tests/support/adminSdk';
import { expectMonthTotal, sendBill, typeItem, writeTeaBills } from '@/tests/support/billScreens';
import { buildProduct } from '@/tests/support/builders/product';
import { writeDocument } from '@/tests/support/documents';
import { fillField, pressButton } from '@/tests/support/interactions';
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

describe('Create Bill', () => {
  it('sends a two-item bill from the catalogue in 5 taps from My Store, scan included', async () => {
    const storeId = owner.store.id;
    for (const [title, price] of [
      ['Bagel', 80],
      ['Coffee', 60],
    ] as const) {
      const product = buildProduct({ id: `${storeId}${title}`, storeId, title, price });
      await writeDocument(getAdminFirestore(), 'products', product);
    }
    await renderApp({ signedInAs: owner, path: '/my-store' });

    await pressButton('Create bill');
    await pressButton('Scan QR code');
    await fillField('Text of the QR code', shopper.user.billCode);
    await pressButton('Add Bagel · ₹80');
    await screen.findByRole('button', { name: 'Edit Bagel' });
    await pressButton('Add Coffee · ₹60');
    await pressButton('Send bill · ₹140.00');

    expect(await screen.findByRole('heading', { name: 'Bill #1' })).toBeOnTheScreen();
    expect(screen.getByText('1 × ₹60.00')).toBeOnTheScreen();
  });

  it('keeps the draft through a refusal and a restart, and clears it once it is sent', async () => {
    const { restartApp } = await renderApp({ signedInAs: owner, path: '/owner/bills/new' });
    await fillField('Shopper’s bill code', shopper.user.billCode);
    await typeItem('Loose tea', '0,25', '4.02');
    const storeReference = getAdminFirestore().doc(`stores/${owner.store.id}`);
    await storeReference.update({ moderationStatus: 'hidden' });
    await pressButton('Send bill · ₹1.01');
    await screen.findByRole('alert', { name: /can’t send bills/ });
    await storeReference.update({ moderationStatus: 'visible' });

    await restartApp('/owner/bills/new');
    await pressButton('Send bill · ₹1.01');
    await screen.findByRole('heading', { name: 'Bill #1' });

    await restartApp('/owner/bills/new');
    expect(await screen.findByText('Send bill · ₹0.00')).toBeOnTheScreen();
  });

  it('asks before sending a changed draft whose earlier version went through', async () => {
    await renderApp({ signedInAs: owner, path: '/owner/bills/new' });
    await fillField('Shopper’s bill code', shopper.user.billCode);
    await typeItem('Bagel', '1', '80');
    await sendBill(owner, shopper, { idempotencyKey: billDraft.getValue()?.idempotencyKey });

    await pressButton('Send bill · ₹80.00');
    await screen.findByText(/Bill #1 went through/);
    await pressButton('Send as another bill');

    expect(await screen.findByRole('heading', { name: 'Bill #2' })).toBeOnTheScreen();
  });

  it('links to the settings when the camera is refused', async () => {
    const codeScanner = { ...codeScannerStandIn, requestPermission: async () => false };
    await renderApp({ signedInAs: owner, path: '/owner/bills/new', services: { codeScanner } });

    await pressButton('Scan QR code');

    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });
});

describe('Bills', () => {
  it.each(['Fashion', 'Stride'])('filters the list and its total by %s', async (filterName) => {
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

  it('keeps the older bills that it has loaded when a new bill arrives', async () => {
    await writeTeaBills(owner, shopper, 31);
    await renderApp({ signedInAs: shopper, path: '/bills' });
    await expectMonthTotal(owner.store, 310);
    const getList = () => screen.UNSAFE_getByType(FlashList).props;
    const countBillRows = () => getList().data.filter((row: object) => 'bill' in row).length;
    await waitUntil(() => {
      getList().onEndReached();
      expect(countBillRows()).toBe(31);
    });

    await sendBill(owner, shopper);

    await waitUntil(() => expect(countBillRows()).toBe(32));
  });

  it('updates an open list when the store voids a bill', async () => {
    const { id } = await sendBill(owner, shopper);
    await renderApp({ signedInAs: shopper, path: '/bills' });
    await expectMonthTotal(owner.store, 218);

    await voidBill(owner.backend, id);

    await expectMonthTotal(owner.store, 0);
  });

  it('removes a rejected bill from the history', async () => {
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
