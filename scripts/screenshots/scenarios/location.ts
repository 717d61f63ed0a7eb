import type { Scenarios } from '../scenario';

const WITHOUT_LOCATION = { locationMode: null, homeLat: null, homeLng: null, homeLabel: null };
const DEVICE_POSITION = { lat: 12.9719, lng: 77.6412 };

const scenarios: Scenarios = {
  async refused({ page, openApp, createUser, waitForText, captureScreen }) {
    await openApp('/', await createUser(WITHOUT_LOCATION));
    await waitForText('Use my current location');
    await captureScreen('prompt');

    await page.getByRole('button', { name: 'Use my current location' }).click();
    await waitForText('Location access is off');
    await captureScreen('refused');

    await page.getByRole('searchbox').fill('Qqq');
    await waitForText('No town or area by that name');
    await captureScreen('search-no-results');

    await page.getByRole('searchbox').fill('Banga');
    await waitForText('Bengaluru');
    await captureScreen('search');

    await page.getByRole('button', { name: /^Bengaluru/ }).click();
    await page.getByRole('button', { name: 'Use this location' }).click();
    await waitForText('Within 5 km of');
  },

  async device({ page, openApp, createUser, setGeolocation, waitForText, captureScreen }) {
    await setGeolocation(DEVICE_POSITION);
    await openApp('/', await createUser(WITHOUT_LOCATION));
    await page.getByRole('button', { name: 'Use my current location' }).click();
    await page.getByRole('button', { name: 'Within 5 km of Bengaluru' }).click();
    await waitForText('Where your phone is now');
    await captureScreen('settings-device');

    await page.context().clearPermissions();
    await page.goto('/');
    await waitForText('Showing where you last were');
    await captureScreen('last-known-position');
  },

  async settings({ openApp, setOnline, waitForText, captureScreen }) {
    await openApp('/location', 'shopper');
    await waitForText('Move the map to place the pin');
    await captureScreen('settings');

    await setOnline(false);
    await captureScreen('settings-offline');
  },
};

export default scenarios;
