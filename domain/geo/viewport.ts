import { degreesToRadians, wrapLongitude } from 'geofire-common';

import { type Circle, type Coordinates, KM_PER_DEGREE } from './coordinates';

/** The visible part of a map. */
export interface Viewport {
  center: Coordinates;
  widthKm: number;
  heightKm: number;
}

export function getKmPerLongitudeDegree(lat: number): number {
  return KM_PER_DEGREE * Math.cos(degreesToRadians(lat));
}

/** Brings a point that a map reports beyond the antimeridian or a pole into the valid range. */
export function normalizeCoordinates({ lat, lng }: Coordinates): Coordinates {
  return { lat: Math.max(-90, Math.min(90, lat)), lng: wrapLongitude(lng) };
}

/** A flat-earth approximation, for distances that are small beside the distance to a pole. */
export function offsetCoordinates(
  origin: Coordinates,
  eastKm: number,
  northKm: number,
): Coordinates {
  return normalizeCoordinates({
    lat: origin.lat + northKm / KM_PER_DEGREE,
    lng: origin.lng + eastKm / getKmPerLongitudeDegree(origin.lat),
  });
}

export function getEnclosingCircle({ center, widthKm, heightKm }: Viewport): Circle {
  return { center, radiusKm: Math.hypot(widthKm, heightKm) / 2 };
}
