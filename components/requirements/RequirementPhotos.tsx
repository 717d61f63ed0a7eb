import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Photo } from '@/components/ui/Photo';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import type { Category } from '@/domain/stores/category';
import { useServices } from '@/hooks/useServices';

const FULL_PHOTO_STYLE = { width: '100%', aspectRatio: 3 / 4 } as const;

interface RequirementPhotosProps {
  urls: string[];
  category: Category;
}

/** Thumbnails, each of which opens its uncropped photo in a sheet. */
export function RequirementPhotos({ urls, category }: RequirementPhotosProps): ReactElement | null {
  const { t } = useTranslation();
  const { mediaStore } = useServices();
  const [openUrl, setOpenUrl] = useState<string | null>(null);
  if (urls.length === 0) return null;

  return (
    <View className="flex-row gap-2">
      {urls.map((url, index) => (
        <Touchable
          key={url}
          label={t('requirements.viewPhoto', { number: index + 1 })}
          onPress={() => setOpenUrl(url)}
        >
          <Photo url={url} category={category} className="h-20 w-20" />
        </Touchable>
      ))}
      {openUrl !== null && (
        <Sheet title={t('requirements.photo')} onClose={() => setOpenUrl(null)}>
          <Image
            source={mediaStore.resolveUrl(openUrl)}
            contentFit="contain"
            accessibilityLabel={t('requirements.photo')}
            style={FULL_PHOTO_STYLE}
          />
          <Button label={t('common.close')} variant="secondary" onPress={() => setOpenUrl(null)} />
        </Sheet>
      )}
    </View>
  );
}
