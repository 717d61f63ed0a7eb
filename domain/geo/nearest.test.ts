import fc from 'fast-check';

import { createMemoryRangeReader } from '@/benchmarks/geo/memoryRangeReader';
import { convertToDocuments, generateCity } from '@/benchmarks/support/cities';
import { createRandom } from '@/benchmarks/support/random';
import { circleArbitrary, getPointsArbitrary } from '@/tests/support/geoArbitraries';

import { type Coordinates, isInCircle } from './coordinates';
import { findNearest, type NearestPage, type NearestRequest, sortByDistance } from './nearest';
import type { GeoDocument, RangeReader } from './rangeReader';
import { RADIUS_OPTIONS_KM } from './searchArea';
import { offsetCoordinates } from './viewport';

const CENTER = { lat: 12.9716, lng: 77.5946 };
const AREA = { center: CENTER, radiusKm: 5 };

/** Reads every page, passing each cursor through JSON. */
async function findAllIds(
  documents: GeoDocument[],
  request: NearestRequest<GeoDocument>,
): Promise<string[]> {
  const { readRanges } = createMemoryRangeReader(documents);
  const ids: string[] = [];
  let cursor = null;
  do {
    const page: NearestPage<GeoDocument> = await findNearest(readRanges, { ...request, cursor });
    ids.push(...page.items.map(({ id }) => id));
    cursor = JSON.parse(JSON.stringify(page.nextCursor));
  } while (cursor);
  return ids;
}

function findByBruteForce(documents: GeoDocument[], area = AREA): string[] {
  const documentsInArea = documents.filter((document) => isInCircle(document, area));
  return sortByDistance(documentsInArea, area.center).map(({ id }) => id);
}

function buildGrid(corner: Coordinates, sideCount: number, spacingKm: number): GeoDocument[] {
  return convertToDocuments(
    Array.from({ length: sideCount ** 2 }, (_, index) =>
      offsetCoordinates(
        corner,
        (index % sideCount) * spacingKm,
        Math.floor(index / sideCount) * spacingKm,
      ),
    ),
  );
}

describe('findNearest', () => {
  it('pages through exactly the brute-force result, anywhere on Earth', async () => {
    const caseArbitrary = circleArbitrary.chain((area) =>
      fc.record({
        area: fc.constant(area),
        points: getPointsArbitrary(area),
        pageSize: fc.integer({ min: 5, max: 30 }),
        maxReadCount: fc.integer({ min: 20, max: 400 }),
      }),
    );

    await fc.assert(
      fc.asyncProperty(caseArbitrary, async ({ points, ...request }) => {
        const documents = convertToDocuments(points);
        expect(await findAllIds(documents, request)).toEqual(
          findByBruteForce(documents, request.area),
        );
      }),
      { numRuns: 20 },
    );
  });

  describe.each([
    ['a top-level geohash boundary', { lat: 22.499, lng: 88.36 }, { lat: 22.501, lng: 88.36 }],
    ['the equator', { lat: -0.001, lng: 32.58 }, { lat: 0.001, lng: 32.58 }],
    ['the prime meridian', { lat: 51.48, lng: -0.001 }, { lat: 51.48, lng: 0.001 }],
    ['the antimeridian', { lat: -16.8, lng: 179.999 }, { lat: -16.8, lng: -179.999 }],
    ['the north pole', { lat: 89.999, lng: 10 }, { lat: 89.999, lng: -170 }],
    ['the south pole', { lat: -90, lng: 0 }, { lat: -89.998, lng: 135 }],
  ])('across %s', (_name, center, store) => {
    it.each(RADIUS_OPTIONS_KM)('finds a store within %d km', async (radiusKm) => {
      const ids = await findAllIds(convertToDocuments([store]), { area: { center, radiusKm } });

      expect(ids).toEqual(['store0']);
    });
  });

  it('returns each of 300 documents that share one geohash exactly once', async () => {
    const documents = convertToDocuments(Array(300).fill(offsetCoordinates(CENTER, 1, 0)));

    expect(await findAllIds(documents, { area: AREA })).toEqual(findByBruteForce(documents));
  });

  it('returns only the documents that isMatch accepts', async () => {
    const documents = convertToDocuments(generateCity(createRandom(7), 1000));
    const isMatch = ({ id }: GeoDocument): boolean => id.endsWith('7');

    const ids = await findAllIds(documents, { area: AREA, isMatch });

    expect(ids).toEqual(findByBruteForce(documents.filter(isMatch)));
  });

  it('stops at maxReadCount with a cursor when nothing matches', async () => {
    const { readRanges, meter } = createMemoryRangeReader(buildGrid(CENTER, 40, 0.02));

    const page = await findNearest(readRanges, {
      area: AREA,
      isMatch: () => false,
      maxReadCount: 200,
    });

    expect(meter.readCount).toBe(200);
    expect(page).toMatchObject({ items: [], nextCursor: expect.any(Object) });
  });

  it('fills a page without reading a dense centre that borders an empty ring', async () => {
    const documents = buildGrid(offsetCoordinates(CENTER, 2, -0.5), 100, 0.01);
    const { readRanges, meter } = createMemoryRangeReader(documents);

    const page = await findNearest(readRanges, { area: AREA, maxReadCount: documents.length });

    expect(page.items.map(({ id }) => id)).toEqual(findByBruteForce(documents).slice(0, 20));
    expect(meter.readCount).toBeLessThan(documents.length / 10);
  });

  it('pages past documents that the reader skips as malformed', async () => {
    const { readRanges } = createMemoryRangeReader(buildGrid(CENTER, 12, 0.005));
    const readValidRanges: RangeReader<GeoDocument> = async (request) => {
      const result = await readRanges(request);
      return { ...result, items: result.items.filter(({ id }) => id === 'store143') };
    };

    const page = await findNearest(readValidRanges, { area: AREA });

    expect(page.items.map(({ id }) => id)).toEqual(['store143']);
  });
});
