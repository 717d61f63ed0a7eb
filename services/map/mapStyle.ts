import type { MapStyleElement } from 'react-native-maps';

import { MAP_COLORS } from '@/constants/mapColors';
import { type ColorScheme, THEME_COLORS } from '@/constants/theme';

/** Styles Google Maps on Android. Apple Maps takes no style and follows `userInterfaceStyle`. */
export function buildMapStyle(scheme: ColorScheme): MapStyleElement[] {
  const { land, road, park, water } = MAP_COLORS[scheme];
  return [
    { elementType: 'geometry', stylers: [{ color: land }] },
    { elementType: 'labels.text.fill', stylers: [{ color: THEME_COLORS[scheme].muted }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: land }] },
    { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: park }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: road }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: water }] },
  ];
}
