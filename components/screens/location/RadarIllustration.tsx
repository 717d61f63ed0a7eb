import type { ReactElement } from 'react';
import { View } from 'react-native';

import { UserMarker } from '@/components/location/MapMarkers';
import { Photo } from '@/components/ui/Photo';
import type { Category } from '@/domain/stores/category';

const TILE_CLASSES: [Category, string][] = [
  ['food', 'right-9 top-9 h-16 w-16 rotate-6'],
  ['fashion', 'left-2 top-14 h-14 w-14 -rotate-6'],
  ['home_essentials', 'bottom-14 right-0 h-14 w-14 -rotate-3'],
  ['electronics', 'bottom-6 left-14 h-14 w-14 rotate-3'],
];

/** Stores on rings around the user. */
export function RadarIllustration(): ReactElement {
  return (
    <View aria-hidden className="grow items-center justify-center py-4">
      <View className="h-64 w-64 items-center justify-center rounded-full border border-dashed border-accent">
        <View className="h-44 w-44 items-center justify-center rounded-full bg-subtle">
          <View className="h-20 w-20 items-center justify-center rounded-full bg-accent-tint">
            <UserMarker />
          </View>
        </View>
        {TILE_CLASSES.map(([category, className]) => (
          <Photo
            key={category}
            url={null}
            category={category}
            className={`absolute rounded-card ${className}`}
          />
        ))}
      </View>
    </View>
  );
}
