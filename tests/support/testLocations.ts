import { type Coordinates, KM_PER_DEGREE } from '@/domain/geo/coordinates';

import { getAdminFirestore } from './adminSdk';

const GRID_ORIGIN = { lat: -10.3, lng: -175.3 };
const GRID_STEP_DEGREES = 2;
const GRID_COLUMN_COUNT = 175;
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

/** Returns a point over 100 km from every other test's, so nearby queries see only own data. */
export async function createTestLocation(): Promise<Coordinates> {
  const gridIndex = await allocateGridIndex();
  return {
    lat: GRID_ORIGIN.lat + Math.floor(gridIndex / GRID_COLUMN_COUNT) * GRID_STEP_DEGREES,
    lng: GRID_ORIGIN.lng + (gridIndex % GRID_COLUMN_COUNT) * GRID_STEP_DEGREES,
  };
}

export function moveNorth({ lat, lng }: Coordinates, distanceKm: number): Coordinates {
  return { lat: lat + distanceKm / KM_PER_DEGREE, lng };
}
