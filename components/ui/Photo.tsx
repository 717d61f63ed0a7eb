import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { CATEGORY_ICONS } from '@/constants/categoryIcons';
import { CATEGORY_COLORS } from '@/constants/theme';
import { getSmallPhotoUrl } from '@/domain/media/photoUrl';
import type { Category } from '@/domain/stores/category';
import { useServices } from '@/hooks/useServices';

import { Icon } from './Icon';
import { mergeClassNames } from './mergeClassNames';
import { ThemeScope } from './ThemeScope';

interface PhotoProps {
  url: string | null | undefined;
  category: Category;
  /** Lists load the small version. */
  version?: 'small' | 'large';
  iconSize?: number;
  /** Sets the size; the default corner radius is that of a control. */
  className: string;
}

/** A stored photo. While it loads, or when it is missing, the category's tint and icon show. */
export function Photo({
  url,
  category,
  version = 'small',
  iconSize = 24,
  className,
}: PhotoProps): ReactElement {
  const { mediaStore } = useServices();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  // The icon would show through the transparent parts of a loaded photo.
  const [loadedUri, setLoadedUri] = useState<string | null>(null);
  const uri = url ? mediaStore.resolveUrl(version === 'small' ? getSmallPhotoUrl(url) : url) : null;

  return (
    <ThemeScope
      scheme="light"
      aria-hidden
      className={mergeClassNames(
        'items-center justify-center overflow-hidden rounded-control',
        className,
      )}
      style={{ backgroundColor: CATEGORY_COLORS[category].tint }}
    >
      {(uri === null || uri !== loadedUri) && (
        <Icon icon={CATEGORY_ICONS[category]} size={iconSize} tone="muted" />
      )}
      {uri !== null && uri !== failedUri && (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          contentFit="cover"
          onLoad={() => setLoadedUri(uri)}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </ThemeScope>
  );
}
