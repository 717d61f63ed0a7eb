import type { LatLng, Region } from 'react-native-maps';

import { type Circle, type Coordinates, KM_PER_DEGREE } from '@/domain/geo/coordinates';
import {
  getKmPerLongitudeDegree,
  normalizeCoordinates,
  type Viewport,
} from '@/domain/geo/viewport';

const MAX_LONGITUDE_DELTA = 180;

export function convertToLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

export function convertToCoordinates({ latitude, longitude }: LatLng): Coordinates {
  return normalizeCoordinates({ lat: latitude, lng: longitude });
}

export function convertToRegion({ center, radiusKm }: Circle): Region {
  const longitudeDelta = (radiusKm * 2) / getKmPerLongitudeDegree(center.lat);
  return {
    ...convertToLatLng(center),
    latitudeDelta: (radiusKm * 2) / KM_PER_DEGREE,
    longitudeDelta: Math.min(MAX_LONGITUDE_DELTA, longitudeDelta),
  };
}

export function convertToViewport(region: Region): Viewport {
  // Android subtracts the edges' longitudes, which is negative across the antimeridian.
  const longitudeDelta = region.longitudeDelta + (region.longitudeDelta < 0 ? 360 : 0);
  return {
    center: convertToCoordinates(region),
    widthKm: longitudeDelta * getKmPerLongitudeDegree(region.latitude),
    heightKm: region.latitudeDelta * KM_PER_DEGREE,
  };
}
