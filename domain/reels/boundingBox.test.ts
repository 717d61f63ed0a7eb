import fc from 'fast-check';

import { isInCircle } from '@/domain/geo/coordinates';
import { offsetCoordinates } from '@/domain/geo/viewport';
import { isInBox } from '@/tests/support/memoryReelReader';

import { getBoundingBox } from './boundingBox';

it('holds every point of the circle, also at a pole and the antimeridian', () => {
  const centers = fc.record({
    lat: fc.constantFrom(0, 12.97, -60, 89.7, -89.95),
    lng: fc.constantFrom(0, 77.64, 179.95, -179.99),
  });
  const offsetsKm = fc.integer({ min: -24_999, max: 24_999 }).map((metres) => metres / 1000);

  fc.assert(
    fc.property(centers, offsetsKm, offsetsKm, (center, eastKm, northKm) => {
      const circle = { center, radiusKm: 25 };
      const point = offsetCoordinates(center, eastKm, northKm);
      fc.pre(isInCircle(point, circle));

      return isInBox(point, getBoundingBox(circle));
    }),
    { numRuns: 1000 },
  );
});
