import { renderHook } from '@testing-library/react-native';
import { View } from 'react-native';

import type { MapMarker } from './types';
import { useStackedMarkers } from './useStackedMarkers';

function buildMarker(key: string, zIndex = 1): MapMarker {
  return { key, zIndex, label: key, position: { lat: 0, lng: 0 }, content: <View /> };
}

/** Renders each list in turn, and returns the result for the last. */
function stackMarkers(initialProps: MapMarker[], ...updates: MapMarker[][]): MapMarker[] {
  const { result, rerender } = renderHook(useStackedMarkers, { initialProps });
  for (const markers of updates) rerender(markers);
  return result.current;
}

it('orders markers that mount together by zIndex', () => {
  const markers = stackMarkers([buildMarker('selected', 2), buildMarker('user', 1)]);

  expect(markers.map(({ key }) => key)).toEqual(['user', 'selected']);
});

it('orders a new marker after a mounted one with a higher zIndex', () => {
  const selected = buildMarker('selected', 2);

  const markers = stackMarkers([selected], [buildMarker('new', 1), selected]);

  expect(markers.map(({ key }) => key)).toEqual(['selected', 'new']);
});

it('orders a marker last when it returns after a removal', () => {
  const [first, second] = [buildMarker('first'), buildMarker('second')];

  const markers = stackMarkers([first, second], [second], [first, second]);

  expect(markers.map(({ key }) => key)).toEqual(['second', 'first']);
});

it('keeps the zIndex of a mounted marker when another is removed', () => {
  const [first, second] = [buildMarker('first'), buildMarker('second')];

  const markers = stackMarkers([first, second], [second]);

  expect(markers).toMatchObject([{ key: 'second', zIndex: 2 }]);
});
