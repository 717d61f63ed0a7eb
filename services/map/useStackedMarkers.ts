import { useState } from 'react';

import type { MapMarker } from './types';

type ZIndexesByKey = Map<string, number>;

function assignZIndexes(markers: MapMarker[], previous: ZIndexesByKey): ZIndexesByKey {
  const firstFreeZIndex = Math.max(0, ...previous.values()) + 1;
  const sortedMarkers = [...markers].sort((first, second) => first.zIndex - second.zIndex);
  return new Map(
    sortedMarkers.map(({ key }, index) => [key, previous.get(key) ?? firstFreeZIndex + index]),
  );
}

/**
 * Returns `markers` with each new one ordered after, and given a `zIndex` above, those that are
 * already mounted. React Native mounts siblings in `zIndex` order, and on Android inserting a
 * child before another overwrites the map's record of that one, which can then never be removed.
 */
export function useStackedMarkers(markers: MapMarker[]): MapMarker[] {
  const [previous, setPrevious] = useState<ZIndexesByKey>(new Map());
  const zIndexes = assignZIndexes(markers, previous);
  if (zIndexes.size !== previous.size || markers.some(({ key }) => !previous.has(key))) {
    setPrevious(zIndexes);
  }

  return markers
    .map((marker) => ({ ...marker, zIndex: zIndexes.get(marker.key) ?? marker.zIndex }))
    .sort((first, second) => first.zIndex - second.zIndex);
}
