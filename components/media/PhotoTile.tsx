import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';

interface PhotoTileProps {
  /** Fills the row, for a field of one photo; otherwise three tiles share it. */
  isWide: boolean;
  removeLabel: string;
  onRemove: () => void;
  children: ReactNode;
}

export function PhotoTile({
  isWide,
  removeLabel,
  onRemove,
  children,
}: PhotoTileProps): ReactElement {
  return (
    <View className={isWide ? 'aspect-[2/1] w-full p-1' : 'aspect-square w-1/3 p-1'}>
      {children}
      <Touchable
        label={removeLabel}
        onPress={onRemove}
        className="absolute right-0.5 top-0.5 h-touch w-touch items-center justify-center"
      >
        <View className="h-7 w-7 items-center justify-center rounded-full bg-foreground">
          <Icon icon={X} size={16} tone="background" />
        </View>
      </Touchable>
    </View>
  );
}
