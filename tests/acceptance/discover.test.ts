import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import type { Coordinates } from '@/domain/geo/coordinates';
import type { DeviceLocation } from '@/services/deviceLocation/types';
import { getAdminFirestore } from '@/tests/support/adminSdk';
import {
  getShopNames,
  refusedLocation,
  WITHOUT_LOCATION,
  writeStore,
} from '@/tests/support/discoverScreens';
import { fillField, pressButton } from '@/tests/support/interactions';
import { setNetworkType } from '@/tests/support/mocks/network';
import { renderApp } from '@/tests/support/renderApp';
import { createTestLocation, moveNorth } from '@/tests/support/testLocations';
import { createTestUser } from '@/tests/support/testUsers';
import { waitUntil } from '@/tests/support/waitUntil';

function createFixedLocation(position: Coordinates): DeviceLocation {
  return { ...refusedLocation, getPosition: async () => position };
}

describe('Discover', () => {
  it('sets a typed locality as the location', async () => {
    await renderApp({ signedInAs: await createTestUser(WITHOUT_LOCATION) });

    await pressButton('Choose on the map');
    await fillField('Search for a town or area', 'Sao Paulo');
    await pressButton('São Paulo, São Paulo, Brazil');
    await screen.findByText('Move the map to place the pin');
    await pressButton('Use this location');

    expect(await screen.findByLabelText('Within 5 km of São Paulo')).toBeOnTheScreen();
  });

  it('uses the device position without storing it on the user', async () => {
    const position = await createTestLocation();
    await writeStore('Near Shop', moveNorth(position, 1));
    const signedInAs = await createTestUser(WITHOUT_LOCATION);
    await renderApp({ signedInAs, services: { deviceLocation: createFixedLocation(position) } });

    await pressButton('Use my current location');

    await screen.findByText('Near Shop');
    const profile = await getAdminFirestore().doc(`users/${signedInAs.userId}`).get();
    expect(profile.data()).toMatchObject({ locationMode: 'device', homeLat: null, homeLng: null });
  });

  it('shows the last list after an offline start with no position fix', async () => {
    const position = await createTestLocation();
    await writeStore('Near Shop', moveNorth(position, 1));
    const deviceLocation = createFixedLocation(position);
    const signedInAs = await createTestUser({ ...WITHOUT_LOCATION, locationMode: 'device' });
    const { restartApp } = await renderApp({ signedInAs, services: { deviceLocation } });
    await waitUntil(async () => {
      const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
      expect(JSON.stringify(entries)).toContain('Near Shop');
    });

    setNetworkType('NONE');
    deviceLocation.getPosition = refusedLocation.getPosition;
    await restartApp();

    expect(await screen.findByText(/Showing what was saved/)).toBeOnTheScreen();
    expect(getShopNames()).toEqual(['Near Shop']);
  });

  it('widens the radius from the empty state', async () => {
    const shopper = await createTestUser();
    await writeStore('Far Shop', moveNorth(shopper.location, 8));
    await renderApp({ signedInAs: shopper });

    await screen.findByText('No stores within 5 km — widen your radius');
    await pressButton('Widen to 10 km');

    expect(await screen.findByText('Far Shop')).toBeOnTheScreen();
  });

  it('filters by category and by "Open now" together', async () => {
    const shopper = await createTestUser();
    const { location } = shopper;
    await writeStore('Open Shop', location, { category: 'fashion', hours: '24/7' });
    await writeStore('Closed Shop', location, { category: 'fashion', hours: 'Mo-Su off' });
    await writeStore('Unknown Shop', location, { category: 'fashion', hours: 'by appointment' });
    await writeStore('Food Shop', location, { category: 'food', hours: '24/7' });
    await renderApp({ signedInAs: shopper });

    await pressButton('Fashion');
    await screen.findByRole('button', { name: 'Fashion', selected: true });
    await pressButton('Open now');

    await waitUntil(() => expect(getShopNames()).toEqual(['Open Shop']));
  });

  it('shows the card of a store selected on the map', async () => {
    const shopper = await createTestUser();
    await writeStore('Near Shop', moveNorth(shopper.location, 0.5));
    await writeStore('Far Shop', moveNorth(shopper.location, -3));
    await renderApp({ signedInAs: shopper });
    await screen.findByText('Far Shop');

    fireEvent.press(screen.getByRole('radio', { name: 'Map' }));
    await screen.findByLabelText('Back to my location');
    await pressButton('Far Shop');

    await waitUntil(() => expect(getShopNames()).toEqual(['Far Shop']));
  });
});
