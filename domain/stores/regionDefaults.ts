import type { Coordinates } from '@/domain/geo/coordinates';
import { findNearestLocality, type Locality } from '@/domain/localities/locality';

import { getDefaultCurrency, getTimeZone } from './region';

export interface RegionDefaults {
  countryCode: string;
  currency: string;
  timeZone: string;
}

/** The country is that of the nearest locality, so it can be wrong close to a border. */
export function getRegionDefaults(localities: Locality[], position: Coordinates): RegionDefaults {
  const countryCode = findNearestLocality(localities, position, Infinity)?.countryCode ?? '';
  return {
    countryCode,
    currency: getDefaultCurrency(countryCode),
    timeZone: getTimeZone(position),
  };
}
