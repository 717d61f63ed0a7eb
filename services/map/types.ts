import type { ReactElement } from 'react';

import type { ColorScheme } from '@/constants/theme';
import type { Circle, Coordinates } from '@/domain/geo/coordinates';
import type { Viewport } from '@/domain/geo/viewport';

export interface MapMarker {
  /** A marker is drawn once, so its key must change whenever `content` looks different. */
  key: string;
  position: Coordinates;
  label: string;
  /** Centred on `position`. */
  content: ReactElement;
  zIndex: number;
  onPress?: () => void;
}

export interface MapViewProps {
  label: string;
  scheme: ColorScheme;
  /** The map moves to fit this circle whenever it receives a new object. */
  camera: Circle;
  /** Called each time the map comes to rest. */
  onViewportChange: (viewport: Viewport) => void;
  onPress: (point: Coordinates) => void;
  markers?: MapMarker[];
  outlinedArea?: Circle;
  /** The height that controls cover at the bottom, which the provider's logo stays above. */
  bottomPadding?: number;
}
