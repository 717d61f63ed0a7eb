import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { MAP_COLORS } from '@/constants/mapColors';
import { THEME_COLORS } from '@/constants/theme';
import type { MapViewProps } from '@/services/map/types';

import { type Projection, projectPoint } from './projection';

const MIN_BLOCK_SIZE = 44;
const ROTATION_DEGREES = -8;
const MAIN_ROAD_INTERVAL = 4;

interface StreetGridProps extends Pick<MapViewProps, 'scheme' | 'outlinedArea'> {
  projection: Projection;
}

/** Returns the indexes of the blocks that cover `extent` pixels on each side of `offset`. */
function listBlockIndexes(offset: number, extent: number, blockSize: number): number[] {
  const firstIndex = Math.floor((offset - extent) / blockSize);
  return Array.from({ length: Math.ceil((extent * 2) / blockSize) }, (_, n) => firstIndex + n);
}

/** Invented streets, parks and ponds that move and scale with the map. */
export function StreetGrid({ projection, scheme, outlinedArea }: StreetGridProps): ReactElement {
  const { center, pixelsPerKm, width, height } = projection;
  const colors = MAP_COLORS[scheme];
  const blockSize = 2 ** Math.ceil(Math.log2(MIN_BLOCK_SIZE / pixelsPerKm)) * pixelsPerKm;
  const origin = projectPoint(projection, {
    lat: Math.round(center.lat),
    lng: Math.round(center.lng),
  });
  const offsetX = width / 2 - origin.x;
  const offsetY = height / 2 - origin.y;
  const extent = Math.max(width, height);
  const columns = listBlockIndexes(offsetX, extent, blockSize);
  const rows = listBlockIndexes(offsetY, extent, blockSize);
  const getX = (column: number): number => column * blockSize - offsetX;
  const getY = (row: number): number => row * blockSize - offsetY;

  function buildRoadPath(interval: number): string {
    const isRoad = (index: number): boolean => index % interval === 0;
    return [
      ...columns.filter(isRoad).map((column) => `M${getX(column)} ${-extent}V${extent}`),
      ...rows.filter(isRoad).map((row) => `M${-extent} ${getY(row)}H${extent}`),
    ].join('');
  }

  function renderBlock(column: number, row: number): ReactElement | null {
    const hash = Math.abs(column * 7 + row * 13 + column * row) % 31;
    if (hash > 1) return null;
    return (
      <Rect
        key={`${column}/${row}`}
        x={getX(column) + 5}
        y={getY(row) + 5}
        width={blockSize - 10}
        height={blockSize - 10}
        rx={hash === 0 ? 8 : blockSize / 3}
        fill={hash === 0 ? colors.park : colors.water}
      />
    );
  }

  const areaCenter = outlinedArea && projectPoint(projection, outlinedArea.center);
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <G transform={`translate(${width / 2} ${height / 2}) rotate(${ROTATION_DEGREES})`}>
        {columns.flatMap((column) => rows.map((row) => renderBlock(column, row)))}
        <Path d={buildRoadPath(1)} stroke={colors.road} strokeWidth={2} />
        <Path d={buildRoadPath(MAIN_ROAD_INTERVAL)} stroke={colors.road} strokeWidth={8} />
      </G>
      {outlinedArea && areaCenter && (
        <Circle
          cx={areaCenter.x}
          cy={areaCenter.y}
          r={outlinedArea.radiusKm * pixelsPerKm}
          fill={colors.areaFill}
          stroke={THEME_COLORS[scheme].accent}
          strokeDasharray="5 5"
        />
      )}
    </Svg>
  );
}
