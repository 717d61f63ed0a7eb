import { type Coordinates, getDistanceKm, KM_PER_DEGREE } from '@/domain/geo/coordinates';

const KEY_SEPARATOR = '|';

/** A locality farther than this from a point does not describe it. */
const MAX_LABEL_DISTANCE_KM = 40;

export interface Locality extends Coordinates {
  name: string;
  /** The state and country, such as "Karnataka, India". */
  region: string;
  /** ISO 3166-1 alpha-2. */
  countryCode: string;
  /** The folded name and alternative names, each between separators: `|a|b|`. */
  searchKeys: string;
}

export function formatSearchKeys(keys: string[]): string {
  return KEY_SEPARATOR + keys.join(KEY_SEPARATOR) + KEY_SEPARATOR;
}

/** Writes one tab-separated line for each locality. */
export function formatLocalities(localities: Locality[]): string {
  return localities
    .map(({ name, region, countryCode, lat, lng, searchKeys }) =>
      [name, region, countryCode, lat, lng, searchKeys].join('\t'),
    )
    .join('\n');
}

export function parseLocalities(text: string): Locality[] {
  return text.split(/\r?\n/).map((line) => {
    const [name = '', region = '', countryCode = '', lat, lng, searchKeys = ''] = line.split('\t');
    return { name, region, countryCode, lat: Number(lat), lng: Number(lng), searchKeys };
  });
}

export function findNearestLocality(
  localities: Locality[],
  point: Coordinates,
  maxDistanceKm = MAX_LABEL_DISTANCE_KM,
): Locality | null {
  let nearest: Locality | null = null;
  let nearestKm = maxDistanceKm;
  for (const locality of localities) {
    // The latitude difference is a cheap lower bound of the distance.
    if (Math.abs(locality.lat - point.lat) * KM_PER_DEGREE >= nearestKm) continue;
    const distanceKm = getDistanceKm(point, locality);
    if (distanceKm < nearestKm) [nearest, nearestKm] = [locality, distanceKm];
  }
  return nearest;
}
