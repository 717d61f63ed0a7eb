import { clusterItems, getZoomTarget, MAX_MARKER_COUNT } from './clusters';
import { offsetCoordinates } from './viewport';

const CENTER = { lat: 55.95, lng: -3.19 };
const VIEWPORT = { center: CENTER, widthKm: 2, heightKm: 4 };

const storesInView = Array.from({ length: 500 }, (_, index) =>
  offsetCoordinates(CENTER, (index % 20) * 0.1 - 0.95, Math.floor(index / 20) * 0.16 - 1.9),
);

describe('clusterItems', () => {
  it('shows 500 stores in view with at most 60 markers', () => {
    const clusters = clusterItems(storesInView, VIEWPORT, MAX_MARKER_COUNT);

    expect(clusters.length).toBeLessThanOrEqual(60);
  });

  it('puts each store in view in one cluster', () => {
    const clusters = clusterItems(storesInView, VIEWPORT, MAX_MARKER_COUNT);

    expect(clusters.flatMap(({ items }) => items)).toHaveLength(500);
  });

  it('shows stores on both sides of the antimeridian', () => {
    const stores = [179.995, -179.995].map((lng) => ({ lat: -16.8, lng }));
    const viewport = { ...VIEWPORT, center: { lat: -16.8, lng: 180 } };

    expect(clusterItems(stores, viewport, MAX_MARKER_COUNT)).toHaveLength(2);
  });
});

describe('getZoomTarget', () => {
  it('returns a view that separates the items of a cluster', () => {
    const stores = [CENTER, offsetCoordinates(CENTER, 0.04, 0)];
    const [target] = clusterItems(stores, VIEWPORT, MAX_MARKER_COUNT).map(getZoomTarget);
    const sizeKm = (target?.radiusKm ?? NaN) * 2;

    const clusters = clusterItems(
      stores,
      { ...VIEWPORT, widthKm: sizeKm, heightKm: sizeKm * 2 },
      MAX_MARKER_COUNT,
    );

    expect(clusters).toHaveLength(2);
  });

  it('returns a view that contains the spread of a single item', () => {
    const target = getZoomTarget({ position: CENTER, items: [{ ...CENTER, spreadKm: 1 }] });

    expect(target?.radiusKm).toBeGreaterThan(1);
  });

  it('returns a view for a cell of any size', () => {
    const cell = { ...CENTER, spreadKm: 0.001 };

    expect(getZoomTarget({ position: CENTER, items: [cell] })).not.toBeNull();
  });

  it('returns null for items that share one position', () => {
    expect(getZoomTarget({ position: CENTER, items: [CENTER, CENTER] })).toBeNull();
  });
});
