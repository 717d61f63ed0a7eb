import { fireEvent, screen } from '@testing-library/react-native';

import { expectMonthTotal, sendBill, typeItem } from '@/tests/support/billScreens';
import { fillField, pressButton } from '@/tests/support/interactions';
import { setNetworkType } from '@/tests/support/mocks/network';
import {
  cacheBills,
  OFFLINE_MESSAGE,
  openTab,
  waitForBills,
  writeBills,
} from '@/tests/support/offlineScreens';
import { renderApp } from '@/tests/support/renderApp';
import {
  createOpenRequirement,
  readInboxTexts,
  readRequirements,
  REQUIREMENT_TEXT,
  sendReply,
} from '@/tests/support/requirementScreens';
import { moveNorth } from '@/tests/support/testLocations';
import { createTestStoreOwner, createTestUser } from '@/tests/support/testUsers';
import { waitUntil } from '@/tests/support/waitUntil';

it('6. Nearby requirement: only food stores within 5 km see it in their inbox', async () => {
  const shopper = await createTestStoreOwner({ category: 'food' });
  const [inside, outside, otherCategory] = await Promise.all([
    createTestStoreOwner({ category: 'food', location: moveNorth(shopper.location, 4.9) }),
    createTestStoreOwner({ category: 'food', location: moveNorth(shopper.location, 5.1) }),
    createTestStoreOwner({ category: 'fashion', location: moveNorth(shopper.location, 1) }),
  ]);
  await renderApp({ signedInAs: shopper, path: '/requests' });

  await screen.findByText('No requests yet');
  await pressButton('Post requirement');
  await fillField('What you need', REQUIREMENT_TEXT);
  await pressButton('Food');
  await pressButton('Post requirement');

  await screen.findByText('Food · sent to 1 store within 5 km');
  const inboxes = await Promise.all([inside, outside, otherCategory, shopper].map(readInboxTexts));
  expect(inboxes).toEqual([[REQUIREMENT_TEXT], [], [], []]);
});

it('7. Reply state: a reply makes it answered with a replyCount of 1, and a second is refused', async () => {
  const { shopper, owner, requirementId } = await createOpenRequirement();
  await renderApp({ signedInAs: owner, path: '/owner/inbox' });

  await pressButton('Write a reply');
  await fillField('Message', 'We can bake one by six.');
  await fillField('Price in INR', '1,250');
  await pressButton('Send reply');

  await waitUntil(async () =>
    expect(await readRequirements(shopper)).toMatchObject([{ status: 'answered', replyCount: 1 }]),
  );
  await expect(sendReply(owner, requirementId)).rejects.toMatchObject({ reason: 'reply_denied' });
});

it('8. Bill round trip: shows a total of 218 in this month’s group after a bill of 2 × 100 with tax 18', async () => {
  const [owner, shopper] = await Promise.all([createTestStoreOwner(), createTestUser()]);
  await renderApp({ signedInAs: owner, path: '/owner/bills/new' });
  await fillField('Shopper’s bill code', shopper.user.billCode.toLowerCase());
  await screen.findByText('Sending to Asha');
  await typeItem('Butter croissant', '2', '100');
  fireEvent.press(screen.getByRole('radio', { name: 'Amount' }));
  await fillField('Tax amount', '18');
  await pressButton('Send bill · ₹218.00');
  await screen.findByRole('heading', { name: 'Bill #1' });

  await renderApp({ signedInAs: shopper, path: '/bills' });

  await expectMonthTotal(owner.store, 218);
  expect(screen.getByRole('button', { name: /^Corner Bakery · ₹218/ })).toBeOnTheScreen();
});

it('9. Void bill: drops the month total by 218 when the bill is voided within 24 h', async () => {
  const [owner, shopper] = await Promise.all([createTestStoreOwner(), createTestUser()]);
  await sendBill(owner, shopper, { tax: 40 });
  await sendBill(owner, shopper);
  await renderApp({ signedInAs: owner, path: '/owner/bills' });
  await screen.findByText('₹458');

  await pressButton(/^Asha · ₹218/);
  await pressButton('Void bill');
  await pressButton('Yes, void it');
  await screen.findByText(/The store voided this bill/);

  await renderApp({ signedInAs: shopper, path: '/bills' });
  await expectMonthTotal(owner.store, 240);
  expect(screen.getByRole('button', { name: /^Corner Bakery · ₹218 · Void/ })).toBeOnTheScreen();
});

it('10. Insights minimum: asks for more bills with 2 in the period, and shows generated text with a 3rd', async () => {
  const [owner, shopper] = await Promise.all([createTestStoreOwner(), createTestUser()]);
  await sendBill(owner, shopper);
  await sendBill(owner, shopper);
  await renderApp({ signedInAs: shopper, path: '/bills' });
  await screen.findByText('Add more bills to see insights');

  await sendBill(owner, shopper);

  expect(await screen.findByText('Written by AI')).toBeOnTheScreen();
  expect(screen.getByText(/^100% went on food.*₹654.*Corner Bakery/)).toBeOnTheScreen();
});

it('12. Offline cache: with the device offline, opening the app shows cached Bills with the Offline banner and disables Post requirement', async () => {
  const [owner, shopper] = await Promise.all([createTestStoreOwner(), createTestUser()]);
  await writeBills(owner, shopper, 3);
  const { restartApp, setBackendMode } = await cacheBills(shopper);
  setNetworkType('NONE');
  setBackendMode('refuse');

  await restartApp();

  await openTab(/Bills/);
  await waitForBills(3);
  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.getAllByText('₹600').length).toBeGreaterThan(0);
  await openTab(/Requests/);
  expect(await screen.findByRole('button', { name: 'Post requirement' })).toBeDisabled();
  expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
});
