import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { type GestureResponderEvent, Pressable, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { MAP_COLORS } from '@/constants/mapColors';
import type { MapViewProps } from '@/services/map/types';

import { projectPoint, unprojectPoint } from './projection';
import { StreetGrid } from './StreetGrid';

const INITIAL_SIZE = { width: 390, height: 640 };
const MARKER_BOX_SIZE = 56;
const TAP_TOLERANCE = 6;

interface Drag {
  startX: number;
  startY: number;
  deltaX: number;
  deltaY: number;
}

/** A map without tiles: drag to pan, and zoom with its buttons. */
export function StandInMapView(props: MapViewProps): ReactElement {
  const { camera, scheme, markers = [], bottomPadding = 0 } = props;
  const [size, setSize] = useState(INITIAL_SIZE);
  const [moved, setMoved] = useState({ camera, view: camera });
  const [drag, setDrag] = useState<Drag | null>(null);

  const view = moved.camera === camera ? moved.view : camera;
  const { width } = size;
  const height = size.height - bottomPadding;
  const pixelsPerKm = Math.min(width, height) / (view.radiusKm * 2);
  const restingProjection = { center: view.center, pixelsPerKm, width, height };
  const center = drag
    ? unprojectPoint(restingProjection, width / 2 - drag.deltaX, height / 2 - drag.deltaY)
    : view.center;
  const projection = { ...restingProjection, center };

  const reportViewport = useEffectEvent(() =>
    props.onViewportChange({
      center: view.center,
      widthKm: width / pixelsPerKm,
      heightKm: height / pixelsPerKm,
    }),
  );
  useEffect(() => reportViewport(), [view, width, height]);

  function moveView(radiusFactor: number): void {
    setMoved({ camera, view: { center, radiusKm: view.radiusKm * radiusFactor } });
  }

  function finishDrag({ nativeEvent }: GestureResponderEvent): void {
    setDrag(null);
    if (drag && Math.hypot(drag.deltaX, drag.deltaY) > TAP_TOLERANCE) moveView(1);
    else props.onPress(unprojectPoint(projection, nativeEvent.locationX, nativeEvent.locationY));
  }

  return (
    <View
      className="select-none overflow-hidden"
      style={[StyleSheet.absoluteFill, { backgroundColor: MAP_COLORS[scheme].land }]}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      <StreetGrid projection={projection} scheme={scheme} outlinedArea={props.outlinedArea} />
      <View
        aria-label={props.label}
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderGrant={({ nativeEvent: { pageX, pageY } }) =>
          setDrag({ startX: pageX, startY: pageY, deltaX: 0, deltaY: 0 })
        }
        onResponderMove={({ nativeEvent: { pageX, pageY } }) =>
          setDrag(drag && { ...drag, deltaX: pageX - drag.startX, deltaY: pageY - drag.startY })
        }
        onResponderRelease={finishDrag}
        onResponderTerminationRequest={() => false}
      />
      {markers.map(({ key, position, label, content, zIndex, onPress }) => {
        const { x, y } = projectPoint(projection, position);
        const [left, top] = [x - MARKER_BOX_SIZE / 2, y - MARKER_BOX_SIZE / 2];
        return (
          <View
            key={key}
            pointerEvents={onPress ? 'box-none' : 'none'}
            className="absolute items-center justify-center"
            style={{ left, top, zIndex, width: MARKER_BOX_SIZE, height: MARKER_BOX_SIZE }}
          >
            <Pressable role={onPress ? 'button' : 'img'} aria-label={label} onPress={onPress}>
              {content}
            </Pressable>
          </View>
        );
      })}
      <View className="absolute right-4 top-20 z-10 gap-2">
        <IconButton label="Zoom in" icon={Plus} variant="surface" onPress={() => moveView(0.5)} />
        <IconButton label="Zoom out" icon={Minus} variant="surface" onPress={() => moveView(2)} />
      </View>
    </View>
  );
}
