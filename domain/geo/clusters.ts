import Supercluster from 'supercluster';

import { type Circle, type Coordinates, getDistanceKm } from './coordinates';
import { getKmPerLongitudeDegree, offsetCoordinates, type Viewport } from './viewport';

/** Custom markers are bitmaps on Android, and more than this makes panning stutter. */
export const MAX_MARKER_COUNT = 60;

const TILE_SIZE = 512;
const CLUSTER_RADIUS = 44;
const MAX_ZOOM = 21;
/** A typical phone's width in points. Clustering needs only the approximate scale. */
const MAP_WIDTH = 390;
/** Markers this far outside the viewport, as a share of its size, are kept for panning. */
const VIEWPORT_MARGIN = 0.1;
/** Items within this distance of their cluster's centre overlap at any useful zoom. */
const MIN_SPREAD_KM = 0.015;
const ZOOM_TARGET_MARGIN = 1.8;

export interface Cluster<T> {
  position: Coordinates;
  /** One item for a plain marker. */
  items: [T, ...T[]];
}

function getBoundingBox({ center, widthKm, heightKm }: Viewport): [number, number, number, number] {
  const scale = 0.5 + VIEWPORT_MARGIN;
  const longitudeOffset = (widthKm * scale) / getKmPerLongitudeDegree(center.lat);
  return [
    center.lng - longitudeOffset,
    offsetCoordinates(center, 0, -heightKm * scale).lat,
    center.lng + longitudeOffset,
    offsetCoordinates(center, 0, heightKm * scale).lat,
  ];
}

function getZoom({ center, widthKm }: Viewport): number {
  const worldWidth = ((360 * getKmPerLongitudeDegree(center.lat)) / widthKm) * MAP_WIDTH;
  return Math.max(0, Math.min(MAX_ZOOM, Math.round(Math.log2(worldWidth / TILE_SIZE))));
}

/** Groups the items in `viewport` that would overlap, more coarsely until `maxCount` suffices. */
export function clusterItems<T extends Coordinates>(
  items: T[],
  viewport: Viewport,
  maxCount: number,
): Cluster<T>[] {
  const index = new Supercluster<{ item: T }>({
    radius: CLUSTER_RADIUS,
    extent: TILE_SIZE,
    maxZoom: MAX_ZOOM,
  }).load(
    items.map((item) => ({
      type: 'Feature',
      properties: { item },
      geometry: { type: 'Point', coordinates: [item.lng, item.lat] },
    })),
  );

  const boundingBox = getBoundingBox(viewport);
  let zoom = getZoom(viewport);
  while (zoom > 0 && index.getClusters(boundingBox, zoom).length > maxCount) zoom -= 1;

  return index.getClusters(boundingBox, zoom).flatMap(({ geometry, properties }): Cluster<T>[] => {
    const [lng = 0, lat = 0] = geometry.coordinates;
    const [firstItem, ...otherItems]: T[] =
      'cluster_id' in properties
        ? index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.item)
        : [properties.item];
    return firstItem ? [{ position: { lat, lng }, items: [firstItem, ...otherItems] }] : [];
  });
}

/**
 * Returns the view that separates the cluster's items, or `null` when they share one position. An
 * item with `spreadKm` is a counted cell, whose documents load only in a closer view.
 */
export function getZoomTarget({
  position,
  items,
}: Cluster<Coordinates & { spreadKm?: number }>): Circle | null {
  const spreadKm = Math.max(
    ...items.map((item) => getDistanceKm(position, item) + (item.spreadKm ?? 0)),
  );
  const hasCell = items.some((item) => item.spreadKm !== undefined);
  if (spreadKm < MIN_SPREAD_KM && !hasCell) return null;
  return { center: position, radiusKm: Math.max(spreadKm, MIN_SPREAD_KM) * ZOOM_TARGET_MARGIN };
}
