import { useState } from 'react';

import { type Circle, type Coordinates, getDistanceKm } from '@/domain/geo/coordinates';
import type { Viewport } from '@/domain/geo/viewport';

/** A map comes to rest slightly off its target; within this share of its width it has not moved. */
const REST_TOLERANCE = 0.01;

export interface Pin {
  point: Coordinates;
  /** The pin is still where the device's position put it. */
  isDevicePosition: boolean;
}

interface PinControls {
  pin: Pin;
  camera: Circle;
  /** Moves the pin and the map, at the default zoom. */
  jumpTo: (point: Coordinates, isDevicePosition?: boolean) => void;
  /** Moves the pin and the map, at the current zoom. */
  panTo: (point: Coordinates) => void;
  handleViewportChange: (viewport: Viewport) => void;
}

/** The state of a pin at the centre of a map whose default zoom fits `viewRadiusKm`. */
export function usePin(initialPin: Pin, viewRadiusKm: number): PinControls {
  const [pin, setPin] = useState(initialPin);
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [camera, setCamera] = useState({ center: initialPin.point, radiusKm: viewRadiusKm });

  const [fittedRadiusKm, setFittedRadiusKm] = useState(viewRadiusKm);
  if (fittedRadiusKm !== viewRadiusKm) {
    setFittedRadiusKm(viewRadiusKm);
    setCamera({ center: pin.point, radiusKm: viewRadiusKm });
  }

  function movePin({ lat, lng }: Coordinates, radiusKm: number, isDevicePosition = false): void {
    setPin({ point: { lat, lng }, isDevicePosition });
    setCamera({ center: { lat, lng }, radiusKm });
  }

  return {
    pin,
    camera,
    jumpTo: (point, isDevicePosition) => movePin(point, viewRadiusKm, isDevicePosition),
    panTo: (point) =>
      movePin(point, viewport ? Math.min(viewport.widthKm, viewport.heightKm) / 2 : viewRadiusKm),
    handleViewportChange(nextViewport) {
      const { center, widthKm } = nextViewport;
      setViewport(nextViewport);
      if (getDistanceKm(center, pin.point) > widthKm * REST_TOLERANCE) {
        setPin({ point: center, isDevicePosition: false });
      }
    },
  };
}
