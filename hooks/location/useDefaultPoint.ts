import { getLocales } from 'expo-localization';

import type { Coordinates } from '@/domain/geo/coordinates';

import { useLocalities } from './useLocalities';

const FALLBACK_POINT = { lat: 51.5085, lng: -0.1257 };

/** Returns the largest city of the device's region, or `null` while the list loads. */
export function useDefaultPoint(): Coordinates | null {
  const { data: localities, isPending } = useLocalities();
  const { regionCode } = getLocales()[0];
  if (isPending) return null;
  return localities?.find(({ countryCode }) => countryCode === regionCode) ?? FALLBACK_POINT;
}
