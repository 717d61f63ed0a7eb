import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { mergeClassNames } from '@/components/ui/mergeClassNames';
import { Text } from '@/components/ui/Text';
import { CATEGORY_ICONS } from '@/constants/categoryIcons';
import { USER_POSITION_COLOR } from '@/constants/mapColors';
import type { Category } from '@/domain/stores/category';

interface StoreMarkerProps {
  category: Category;
  isSelected: boolean;
}

export function StoreMarker({ category, isSelected }: StoreMarkerProps): ReactElement {
  return (
    <View className="h-touch w-touch items-center justify-center">
      <View
        className={mergeClassNames(
          'items-center justify-center rounded-full border',
          isSelected
            ? 'h-touch w-touch border-foreground bg-foreground'
            : 'h-9 w-9 border-muted bg-surface',
        )}
      >
        <Icon
          icon={CATEGORY_ICONS[category]}
          size={isSelected ? 22 : 18}
          tone={isSelected ? 'background' : 'foreground'}
        />
      </View>
    </View>
  );
}

interface ClusterMarkerProps {
  countText: string;
  isSelected: boolean;
}

export function ClusterMarker({ countText, isSelected }: ClusterMarkerProps): ReactElement {
  return (
    <View className="h-touch w-touch items-center justify-center">
      <View
        className={mergeClassNames(
          'h-10 w-10 items-center justify-center rounded-full border-2 border-surface',
          isSelected ? 'bg-foreground' : 'bg-accent',
        )}
      >
        <Text variant="captionStrong" tone="background" numberOfLines={1} adjustsFontSizeToFit>
          {countText}
        </Text>
      </View>
    </View>
  );
}

export function UserMarker(): ReactElement {
  return (
    <View
      className="h-5 w-5 rounded-full border-[3px] border-white"
      style={{ backgroundColor: USER_POSITION_COLOR }}
    />
  );
}
