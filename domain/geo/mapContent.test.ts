import fc from 'fast-check';

import { createMemoryRangeReader } from '@/benchmarks/geo/memoryRangeReader';
import { convertToDocuments, generateCity } from '@/benchmarks/support/cities';
import { createRandom } from '@/benchmarks/support/random';
import { circleArbitrary, getPointsArbitrary } from '@/tests/support/geoArbitraries';

import { type Circle, isInCircle } from './coordinates';
import { decodeGeohash } from './geohashCell';
import { findInterval } from './intervals';
import {
  CELL_COUNT_LIMIT,
  findMapContent,
  limitViewport,
  type MapContent,
  subtractDocuments,
} from './mapContent';
import type { GeoDocument } from './rangeReader';
import { offsetCoordinates, type Viewport } from './viewport';

const CENTER = { lat: 12.9716, lng: 77.5946 };
const AREA = { center: CENTER, radiusKm: 5 };

function buildViewport({ center, radiusKm }: Circle): Viewport {
  return { center, widthKm: radiusKm * 2, heightKm: radiusKm * 2 };
}

function buildDocumentsAtCenter(count: number): GeoDocument[] {
  return convertToDocuments(Array(count).fill(CENTER));
}

function loadMap(
  documents: GeoDocument[],
  view = AREA,
  area = AREA,
): Promise<MapContent<GeoDocument>> {
  return findMapContent(createMemoryRangeReader(documents), area, buildViewport(view));
}

function countOccurrences(
  { items, cells }: MapContent<GeoDocument>,
  { id, geohash }: GeoDocument,
): number {
  return (
    items.filter((item) => item.id === id).length +
    cells.filter(({ intervals }) => findInterval(intervals, decodeGeohash(geohash))).length
  );
}

describe('findMapContent', () => {
  it('returns or counts each document of the area exactly once, anywhere on Earth', async () => {
    const caseArbitrary = circleArbitrary.chain((area) =>
      fc.record({ area: fc.constant(area), points: getPointsArbitrary(area) }),
    );

    await fc.assert(
      fc.asyncProperty(caseArbitrary, async ({ area, points }) => {
        const documents = convertToDocuments([...points, ...Array(61).fill(area.center)]);

        const content = await loadMap(documents, area, area);

        for (const document of documents.filter((point) => isInCircle(point, area))) {
          expect(countOccurrences(content, document)).toBe(1);
        }
      }),
      { numRuns: 30 },
    );
  });

  it('returns 60 documents in view without counting cells', async () => {
    expect(await loadMap(buildDocumentsAtCenter(60))).toMatchObject({
      items: { length: 60 },
      cells: [],
    });
  });

  it('counts a dense cell and returns the document of a sparse one', async () => {
    const documents = convertToDocuments([
      offsetCoordinates(CENTER, 4, 0),
      ...Array(61).fill(CENTER),
    ]);

    expect(await loadMap(documents)).toMatchObject({
      items: [{ id: 'store0' }],
      cells: [{ count: 61 }],
    });
  });

  it.each([150, 160])(
    'returns 150 of %d documents at one position in a view of building size',
    async (count) => {
      const { items } = await loadMap(buildDocumentsAtCenter(count), { ...AREA, radiusKm: 0.05 });

      expect(items).toHaveLength(150);
    },
  );

  it('makes at most 31 reads for the whole area in a city of 20,000 documents', async () => {
    const source = createMemoryRangeReader(
      convertToDocuments(generateCity(createRandom(3), 20_000)),
    );

    await findMapContent(source, AREA, buildViewport(AREA));

    expect(source.meter.readCount).toBeLessThanOrEqual(31);
  });

  it('reads nothing for a viewport outside the area', async () => {
    const source = createMemoryRangeReader(buildDocumentsAtCenter(1));
    const view = { center: offsetCoordinates(CENTER, 20, 0), radiusKm: 1 };

    await findMapContent(source, AREA, buildViewport(view));

    expect(source.meter.readCount).toBe(0);
  });
});

describe('limitViewport', () => {
  it('returns the viewport of the area for a wider one', () => {
    const viewport = buildViewport({ center: offsetCoordinates(CENTER, 3, 0), radiusKm: 40 });

    expect(limitViewport(viewport, AREA)).toEqual(buildViewport(AREA));
  });
});

describe('subtractDocuments', () => {
  it.each([
    { totalCount: 100, subtractedCount: 20, expectedCounts: [80] },
    { totalCount: 100, subtractedCount: 100, expectedCounts: [] },
    { totalCount: 1500, subtractedCount: 20, expectedCounts: [CELL_COUNT_LIMIT] },
  ])(
    'returns counts $expectedCounts for $subtractedCount of $totalCount documents',
    async ({ totalCount, subtractedCount, expectedCounts }) => {
      const documents = buildDocumentsAtCenter(totalCount);
      const { cells } = await loadMap(documents);

      const remainingCells = subtractDocuments(cells, documents.slice(0, subtractedCount));

      expect(remainingCells.map(({ count }) => count)).toEqual(expectedCounts);
    },
  );
});
