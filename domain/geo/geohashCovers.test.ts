import fc from 'fast-check';

import { circleArbitrary, getPointsArbitrary } from '@/tests/support/geoArbitraries';

import { getGeohash, isInCircle } from './coordinates';
import { getCoveringPrefixes, getGeohashPrefixes } from './geohashPrefixes';
import { getCoveringRanges } from './geohashRanges';

const SETTINGS = { numRuns: 30 };

const caseArbitrary = circleArbitrary.chain((circle) =>
  getPointsArbitrary(circle).map((points) => ({
    circle,
    geohashes: points.filter((point) => isInCircle(point, circle)).map(getGeohash),
  })),
);

describe('getCoveringRanges', () => {
  it('holds each point of the circle in exactly one range', () => {
    fc.assert(
      fc.property(
        caseArbitrary,
        fc.integer({ min: 1, max: 15 }),
        ({ circle, geohashes }, maxCount) => {
          const ranges = getCoveringRanges(circle, maxCount);
          for (const geohash of geohashes) {
            expect(
              ranges.filter(({ start, end }) => start <= geohash && geohash < end),
            ).toHaveLength(1);
          }
        },
      ),
      SETTINGS,
    );
  });

  it('returns at most maxCount ranges', () => {
    fc.assert(
      fc.property(circleArbitrary, fc.integer({ min: 1, max: 15 }), (circle, maxCount) => {
        expect(getCoveringRanges(circle, maxCount).length).toBeLessThanOrEqual(maxCount);
      }),
      SETTINGS,
    );
  });
});

describe('getCoveringPrefixes', () => {
  it('matches exactly one stored prefix of each point in the circle', () => {
    fc.assert(
      fc.property(caseArbitrary, ({ circle, geohashes }) => {
        const prefixes = getCoveringPrefixes(circle);
        for (const geohash of geohashes) {
          const storedPrefixes = getGeohashPrefixes(geohash);
          expect(prefixes.filter((prefix) => storedPrefixes.includes(prefix))).toHaveLength(1);
        }
      }),
      SETTINGS,
    );
  });

  it('returns at most maxCount prefixes', () => {
    fc.assert(
      fc.property(circleArbitrary, fc.integer({ min: 8, max: 30 }), (circle, maxCount) => {
        expect(getCoveringPrefixes(circle, maxCount).length).toBeLessThanOrEqual(maxCount);
      }),
      SETTINGS,
    );
  });
});
