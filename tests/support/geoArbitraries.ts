import fc from 'fast-check';

import { type Circle, type Coordinates, KM_PER_DEGREE } from '@/domain/geo/coordinates';
import { RADIUS_OPTIONS_KM } from '@/domain/geo/searchArea';
import { normalizeCoordinates } from '@/domain/geo/viewport';

const RADIANS_PER_DEGREE = Math.PI / 180;

/** `fc.double` crowds around zero, so evenly spread values come from integers. */
function getUniformArbitrary(min: number, max: number): fc.Arbitrary<number> {
  return fc.integer({ min: min * 1e6, max: max * 1e6 }).map((value) => value / 1e6);
}

/** Returns the point `distanceKm` from `origin` along a great circle. */
function getDestination(origin: Coordinates, distanceKm: number, bearing: number): Coordinates {
  const { sin, cos } = Math;
  const lat = origin.lat * RADIANS_PER_DEGREE;
  const arc = (distanceKm / KM_PER_DEGREE) * RADIANS_PER_DEGREE;
  const angle = bearing * RADIANS_PER_DEGREE;
  const sine = Math.max(-1, Math.min(1, sin(lat) * cos(arc) + cos(lat) * sin(arc) * cos(angle)));
  const lngOffset = Math.atan2(
    sin(angle) * sin(arc),
    cos(lat) * cos(arc) - sin(lat) * sin(arc) * cos(angle),
  );
  return normalizeCoordinates({
    lat: Math.asin(sine) / RADIANS_PER_DEGREE,
    lng: origin.lng + lngOffset / RADIANS_PER_DEGREE,
  });
}

/** Search areas anywhere, often on the equator, a meridian where geohashes split, or a pole. */
export const circleArbitrary: fc.Arbitrary<Circle> = fc.record({
  center: fc.record({
    lat: fc.oneof(
      { arbitrary: getUniformArbitrary(-85, 85), weight: 5 },
      { arbitrary: fc.constantFrom(0, 45, 89.99, -90), weight: 1 },
    ),
    lng: fc.oneof(getUniformArbitrary(-180, 180), fc.constantFrom(0, 90, 180, -180)),
  }),
  radiusKm: fc.constantFrom(...RADIUS_OPTIONS_KM),
});

/** Points in and just outside `circle`. */
export function getPointsArbitrary({ center, radiusKm }: Circle): fc.Arbitrary<Coordinates[]> {
  const pointArbitrary = fc
    .tuple(getUniformArbitrary(0, 1.25), getUniformArbitrary(0, 360))
    .map(([share, bearing]) => getDestination(center, share * radiusKm, bearing));
  return fc.array(pointArbitrary, { maxLength: 150, size: 'max' });
}
