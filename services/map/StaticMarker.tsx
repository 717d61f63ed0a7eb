import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';

import { convertToLatLng } from './regions';
import type { MapMarker } from './types';

const DRAW_DURATION_MS = 500;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

interface StaticMarkerProps {
  marker: MapMarker;
  /**
   * Screen readers announce a marker's `title`; `accessibilityLabel` does not reach the native
   * marker. A title also opens a callout on each press, so it is set only for them.
   */
  isScreenReaderEnabled: boolean;
}

/**
 * Android draws a marker's view into a bitmap, which is blank if taken before the view has been
 * laid out. So the marker tracks changes only at first; turning that off takes the final bitmap.
 */
export function StaticMarker({ marker, isScreenReaderEnabled }: StaticMarkerProps): ReactElement {
  const [isDrawn, setIsDrawn] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsDrawn(true), DRAW_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={convertToLatLng(marker.position)}
      anchor={CENTER_ANCHOR}
      zIndex={marker.zIndex}
      tracksViewChanges={!isDrawn}
      title={isScreenReaderEnabled ? marker.label : undefined}
      stopPropagation
      onPress={marker.onPress}
    >
      <View collapsable={false}>{marker.content}</View>
    </Marker>
  );
}
