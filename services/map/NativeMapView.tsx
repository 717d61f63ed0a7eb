import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Circle } from 'react-native-maps';

import { MAP_COLORS } from '@/constants/mapColors';
import { THEME_COLORS } from '@/constants/theme';

import { buildMapStyle } from './mapStyle';
import {
  convertToCoordinates,
  convertToLatLng,
  convertToRegion,
  convertToViewport,
} from './regions';
import { StaticMarker } from './StaticMarker';
import type { MapViewProps } from './types';
import { useIsScreenReaderEnabled } from './useIsScreenReaderEnabled';
import { useRemountKey } from './useRemountKey';
import { useStackedMarkers } from './useStackedMarkers';

const ANIMATION_DURATION_MS = 350;
const DASH_PATTERN = [6, 6];

function MapInstance({
  label,
  scheme,
  camera,
  onViewportChange,
  onPress,
  markers = [],
  outlinedArea,
  bottomPadding = 0,
}: MapViewProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const [initialRegion] = useState(() => convertToRegion(camera));
  // Android's map accepts neither a camera move nor padding until it is ready.
  const [isReady, setIsReady] = useState(false);
  const mapStyle = useMemo(() => buildMapStyle(scheme), [scheme]);
  const stackedMarkers = useStackedMarkers(markers);
  const isScreenReaderEnabled = useIsScreenReaderEnabled();

  useEffect(() => {
    if (isReady) mapRef.current?.animateToRegion(convertToRegion(camera), ANIMATION_DURATION_MS);
  }, [camera, isReady]);

  return (
    <MapView
      ref={mapRef}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      userInterfaceStyle={scheme}
      customMapStyle={mapStyle}
      mapPadding={isReady ? { top: 0, right: 0, bottom: bottomPadding, left: 0 } : undefined}
      showsPointsOfInterests={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={(region) => onViewportChange(convertToViewport(region))}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') {
          onPress(convertToCoordinates(nativeEvent.coordinate));
        }
      }}
    >
      {outlinedArea && (
        <Circle
          center={convertToLatLng(outlinedArea.center)}
          radius={outlinedArea.radiusKm * 1000}
          strokeColor={THEME_COLORS[scheme].accent}
          fillColor={MAP_COLORS[scheme].areaFill}
          lineDashPattern={DASH_PATTERN}
        />
      )}
      {stackedMarkers.map((marker) => (
        <StaticMarker
          key={`${scheme}/${marker.key}`}
          marker={marker}
          isScreenReaderEnabled={isScreenReaderEnabled}
        />
      ))}
    </MapView>
  );
}

export function NativeMapView(props: MapViewProps): ReactElement {
  const markerKeys = props.markers?.map(({ key }) => key).sort();
  const remountKey = useRemountKey(JSON.stringify([props.scheme, markerKeys]));
  return <MapInstance key={remountKey} {...props} />;
}
