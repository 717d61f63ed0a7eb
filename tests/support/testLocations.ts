import { type Coordinates, KM_PER_DEGREE } from '@/domain/geo/coordinates';

import { getAdminFirestore } from './adminSdk';
import { registerCleanup } from './cleanups';

/** In the open Pacific, so that no point has a locality or a country that could affect a test. */
const GRID_ORIGIN = { lat: -40.3, lng: -135.3 };
const GRID_STEP_DEGREES = 2;
const GRID_COLUMN_COUNT = 22;
const ALREADY_EXISTS_CODE = 6;

async function allocateGridIndex(): Promise<number> {
  const allocations = getAdminFirestore().collection('testLocations');
  while (true) {
    const gridIndex = (await allocations.count().get()).data().count;
    try {
      await allocations.doc(String(gridIndex)).create({});
      return gridIndex;
    } catch (error) {
      if ((error as { code?: number }).code !== ALREADY_EXISTS_CODE) throw error;
    }
  }
}

/** The emulator scans a whole collection for each filter, so leftovers would slow later tests. */
async function deleteListingsNear({ lat, lng }: Coordinates): Promise<void> {
  const firestore = getAdminFirestore();
  const margin = GRID_STEP_DEGREES / 2;
  const { docs } = await firestore
    .collection('listings')
    .where('lng', '>', lng - margin)
    .where('lng', '<', lng + margin)
    .select('lat')
    .get();
  const batch = firestore.batch();
  docs
    .filter((snapshot) => Math.abs(snapshot.get('lat') - lat) < margin)
    .forEach((snapshot) => batch.delete(snapshot.ref));
  await batch.commit();
}

/** Returns a point over 100 km from every other test's, so nearby queries see only own data. */
export async function createTestLocation(): Promise<Coordinates> {
  const gridIndex = await allocateGridIndex();
  const location = {
    lat: GRID_ORIGIN.lat + Math.floor(gridIndex / GRID_COLUMN_COUNT) * GRID_STEP_DEGREES,
    lng: GRID_ORIGIN.lng + (gridIndex % GRID_COLUMN_COUNT) * GRID_STEP_DEGREES,
  };
  registerCleanup(() => deleteListingsNear(location));
  return location;
}

export function moveNorth({ lat, lng }: Coordinates, distanceKm: number): Coordinates {
  return { lat: lat + distanceKm / KM_PER_DEGREE, lng };
}
