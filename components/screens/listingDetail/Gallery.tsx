import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { mergeClassNames } from '@/components/ui/mergeClassNames';
import { Photo } from '@/components/ui/Photo';
import { PAGE_MARGIN } from '@/constants/theme';
import type { Category } from '@/domain/stores/category';

interface GalleryProps {
  urls: string[];
  category: Category;
  /** The aspect ratio of a photo. */
  photoClassName: string;
}

function PageDots({
  count,
  selectedIndex,
}: {
  count: number;
  selectedIndex: number;
}): ReactElement {
  return (
    <View pointerEvents="none" aria-hidden className="absolute inset-x-0 bottom-3 items-center">
      <View className="flex-row gap-1.5 rounded-full bg-surface px-2.5 py-2">
        {Array.from({ length: count }, (_, index) => (
          <View
            key={index}
            className={mergeClassNames(
              'h-1.5 rounded-full',
              index === selectedIndex ? 'w-4 bg-foreground' : 'w-1.5 bg-muted',
            )}
          />
        ))}
      </View>
    </View>
  );
}

/** Photos that page sideways, inside the page margin. */
export function Gallery({ urls, category, photoClassName }: GalleryProps): ReactElement {
  const { t } = useTranslation();
  const width = useWindowDimensions().width - 2 * PAGE_MARGIN;
  const [selectedIndex, setSelectedIndex] = useState(0);

  if (urls.length === 0) {
    return <Photo url={null} category={category} iconSize={56} className="h-40 rounded-card" />;
  }
  return (
    <View className="overflow-hidden rounded-card">
      <ScrollView
        horizontal
        pagingEnabled
        scrollEnabled={urls.length > 1}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          setSelectedIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {urls.map((url, index) => (
          <View
            key={url}
            accessible
            role="img"
            aria-label={t('listings.detail.photo', { position: index + 1, count: urls.length })}
            style={{ width }}
          >
            <Photo
              url={url}
              category={category}
              version="large"
              iconSize={56}
              className={mergeClassNames('w-full rounded-none', photoClassName)}
            />
          </View>
        ))}
      </ScrollView>
      {urls.length > 1 && <PageDots count={urls.length} selectedIndex={selectedIndex} />}
    </View>
  );
}
