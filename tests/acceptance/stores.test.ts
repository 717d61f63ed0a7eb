import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { getAdminFirestore } from '@/tests/support/adminSdk';
import { fillField, pressButton } from '@/tests/support/interactions';
import { renderApp } from '@/tests/support/renderApp';
import { fillRequiredStoreFields } from '@/tests/support/storeScreens';
import { createTestStoreOwner, createTestUser } from '@/tests/support/testUsers';
import { waitUntil } from '@/tests/support/waitUntil';

const EDINBURGH = { lat: 55.9521, lng: -3.1965 };

async function selectOption(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

function expectStoredFields(ownerId: string, expectedFields: object): Promise<unknown> {
  const query = getAdminFirestore().collection('stores').where('ownerId', '==', ownerId);
  return waitUntil(async () => {
    expect((await query.get()).docs.map((store) => store.data())).toMatchObject([expectedFields]);
  });
}

describe('creating a store', () => {
  it('takes the calling code, currency and time zone from the pin', async () => {
    const owner = await createTestUser({ location: EDINBURGH });
    await renderApp({ signedInAs: owner, path: '/owner/create' });

    await fillRequiredStoreFields('Leith Loaf');
    await fillField('Phone', '0131 228 3565');
    await pressButton('Create my store');

    await expectStoredFields(owner.userId, {
      phone: '+441312283565',
      currency: 'GBP',
      timeZone: 'Europe/London',
    });
  });

  it('names each invalid field and keeps what was typed', async () => {
    await renderApp({ signedInAs: await createTestUser(), path: '/owner/create' });

    await fillField('Phone', '+9112345678');
    await pressButton('Create my store');

    expect(await screen.findByText(/^Phone: This isn’t a valid number/)).toBeOnTheScreen();
    expect(screen.getByText('Map pin: This is required.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Phone')).toHaveDisplayValue('+9112345678');
  });
});

describe('editing a store', () => {
  it('copies split shifts that end overnight to all days', async () => {
    const owner = await createTestStoreOwner({ hours: 'Mo 09:00-13:00' });
    await renderApp({ signedInAs: owner, path: '/owner/profile' });

    await pressButton('Monday');
    await pressButton('Add shift');
    await pressButton(/^Closes 5/);
    await fillField('HH:mm', '02:00');
    await pressButton('Copy to all days');
    await pressButton('Save');

    await expectStoredFields(owner.userId, { hours: 'Mo-Su 09:00-13:00,14:00-02:00' });
  });

  it('keeps free-text hours after a look at the weekly editor', async () => {
    const owner = await createTestStoreOwner({ hours: 'By appointment' });
    await renderApp({ signedInAs: owner, path: '/owner/profile' });

    await selectOption('By day');
    await screen.findByRole('button', { name: 'Monday' });
    await selectOption('In words');
    await fillField('Store name', 'Renamed');
    await pressButton('Save');

    await expectStoredFields(owner.userId, { name: 'Renamed', hours: 'By appointment' });
  });

  it('says that existing prices keep their currency when it changes', async () => {
    await renderApp({ signedInAs: await createTestStoreOwner(), path: '/owner/profile' });

    await pressButton('Currency');
    await fillField('Search by name or code', 'euro');
    await selectOption('EUR');

    expect(await screen.findByText(/existing prices and bills stay in INR/)).toBeOnTheScreen();
  });

  it('makes a hidden store unavailable to shoppers', async () => {
    const owner = await createTestStoreOwner();
    await renderApp({ signedInAs: owner, path: '/my-store' });

    await pressButton('Store profile');
    fireEvent(await screen.findByLabelText('Visible to shoppers'), 'valueChange', false);
    await pressButton('Save');
    await screen.findByText('Your store is hidden');

    await renderApp({ signedInAs: await createTestUser(), path: `/store/${owner.store.id}` });
    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });

  it('offers to create a store when a user without one opens an owner screen', async () => {
    await renderApp({ signedInAs: await createTestUser(), path: '/owner/profile' });

    await pressButton('Create store');

    expect(await screen.findByRole('button', { name: 'Create my store' })).toBeOnTheScreen();
  });
});

describe('Store Profile', () => {
  it('hands the phone number to the dialer', async () => {
    const { store } = await createTestStoreOwner({ phone: '+919876543210' });
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderApp({ signedInAs: await createTestUser(), path: `/store/${store.id}` });

    await pressButton('Call');

    expect(openUrl).toHaveBeenCalledWith('tel:+919876543210');
  });
});

describe('Profile', () => {
  it('saves a new name', async () => {
    const shopper = await createTestUser();
    await renderApp({ signedInAs: shopper, path: '/profile' });

    await pressButton('Edit name');
    await fillField('Your name', 'Meera');
    await pressButton('Save');

    expect(await screen.findByText('Meera')).toBeOnTheScreen();
  });

  it('signs out after a confirmation', async () => {
    await renderApp({ signedInAs: await createTestUser(), path: '/profile' });

    await pressButton('Sign out');
    await pressButton('Yes, sign out');

    expect(await screen.findByRole('button', { name: 'Continue with Google' })).toBeOnTheScreen();
  });
});
