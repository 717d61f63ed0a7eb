import { convertToDocumentData } from '@/domain/documents/conversion';
import type { Coordinates } from '@/domain/geo/coordinates';
import { offsetCoordinates } from '@/domain/geo/viewport';
import { CATEGORIES } from '@/domain/stores/category';
import { buildStore } from '@/tests/support/builders/store';

import type { Preview, Scenarios } from '../scenario';
import { setStoreDaytime } from '../setStoreDaytime';

const EMPTY_TOWN = { homeLat: 15.335, homeLng: 76.46, homeLabel: 'Hampi' };
const DENSE_CENTER = { lat: 26.9239, lng: 75.8267 };
const DENSE_STORE_COUNT = 450;
/** A moved map starts to load within this time. */
const MAP_LOAD_START_MS = 1500;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

/** Writes stores that are always closed, evenly spread around `center`. */
async function writeClosedStores({ firestore }: Preview, center: Coordinates): Promise<void> {
  const batch = firestore.batch();
  for (let index = 1; index <= DENSE_STORE_COUNT; index += 1) {
    const [distanceKm, angle] = [Math.sqrt(index) / 20, index * GOLDEN_ANGLE];
    const point = offsetCoordinates(
      center,
      distanceKm * Math.cos(angle),
      distanceKm * Math.sin(angle),
    );
    const category = CATEGORIES[index % CATEGORIES.length];
    const store = buildStore({ ...point, name: `Stall ${index}`, category, hours: 'Mo-Su off' });
    batch.set(firestore.doc(`stores/stall${index}`), convertToDocumentData(store));
  }
  await batch.commit();
}

async function captureMap({ page, captureScreen }: Preview, name: string): Promise<void> {
  await page.waitForTimeout(MAP_LOAD_START_MS);
  await page.getByText('Finding stores').waitFor({ state: 'hidden' });
  await captureScreen(name);
}

const scenarios: Scenarios = {
  async list(preview) {
    const { page, openApp, setOnline, waitForText, captureScreen } = preview;
    await setStoreDaytime(page);
    await openApp('/', 'shopper');
    await waitForText(/^(Open|Closed)$/);
    await captureScreen('list');

    await page.getByRole('radio', { name: 'Map' }).click();
    await waitForText('min walk');
    await captureMap(preview, 'map');

    await page.getByRole('button', { name: 'Zoom out' }).click();
    await page.getByRole('button', { name: 'Zoom out' }).click();
    await captureMap(preview, 'map-radius');

    await page.mouse.move(305, 470);
    await page.mouse.down();
    await page.mouse.move(10, 190, { steps: 5 });
    await page.mouse.up();
    await waitForText('Search here');
    await captureScreen('map-outside-radius');

    await page.getByRole('radio', { name: 'List' }).click();
    await setOnline(false);
    await page.getByRole('button', { name: 'Fashion', exact: true }).click();
    await waitForText('Showing what was saved');
    await captureScreen('offline');
  },

  async empty({
    page,
    openApp,
    createUser,
    failBackend,
    stallBackend,
    restoreBackend,
    ...preview
  }) {
    const { waitForText, captureScreen } = preview;
    await openApp('/', await createUser(EMPTY_TOWN));
    await waitForText('No stores within 5 km');
    await captureScreen('empty');

    await stallBackend();
    await page.getByRole('button', { name: 'Fashion', exact: true }).click();
    await captureScreen('loading');

    await restoreBackend();
    await waitForText('No matches within');
    await captureScreen('no-matches');

    await failBackend();
    await page.getByRole('button', { name: 'Open now' }).click();
    await waitForText('Try again');
    await captureScreen('error');
  },

  async denseCity(preview) {
    const { page, openApp, createUser, waitForText, captureScreen } = preview;
    await writeClosedStores(preview, DENSE_CENTER);
    const home = { homeLat: DENSE_CENTER.lat, homeLng: DENSE_CENTER.lng, homeLabel: 'Jaipur' };
    await openApp('/', await createUser(home));
    await waitForText('Stall 1');

    await page.getByRole('radio', { name: 'Map' }).click();
    await captureMap(preview, 'map-dense');

    await page.getByRole('button', { name: 'Zoom out' }).click();
    await page.getByRole('button', { name: 'Zoom out' }).click();
    await captureMap(preview, 'map-dense-counts');

    await page.getByRole('button', { name: 'Open now' }).click();
    await waitForText('Numbers include closed stores');
    await captureScreen('map-dense-open-now');

    await page.getByRole('radio', { name: 'List' }).click();
    await waitForText('Look farther');
    await captureScreen('look-farther');
  },
};

export default scenarios;
