import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import bakeryImage from '@/assets/showcase/bakery.png';
import headphonesImage from '@/assets/showcase/headphones.png';
import plantsImage from '@/assets/showcase/plants.png';
import shoesImage from '@/assets/showcase/shoes.png';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { CATEGORY_COLORS, FLOATING_SHADOW } from '@/constants/theme';

const CARDS = [
  { name: 'shoes', image: shoesImage, category: 'fashion', angle: '-7deg', offsetY: 14 },
  { name: 'bakery', image: bakeryImage, category: 'food', angle: '6deg', offsetY: -10 },
  { name: 'plants', image: plantsImage, category: 'home_essentials', angle: '5deg', offsetY: 18 },
  {
    name: 'headphones',
    image: headphonesImage,
    category: 'electronics',
    angle: '-4deg',
    offsetY: -6,
  },
] as const;

/** The decorative collage on the sign-in screen. */
export function Showcase(): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      aria-hidden
      className="grow flex-row flex-wrap content-center justify-between gap-y-6 py-7"
    >
      {CARDS.map(({ name, image, category, angle, offsetY }) => (
        <Card
          key={name}
          className="w-[47%] gap-2 p-2"
          style={{
            boxShadow: FLOATING_SHADOW,
            transform: [{ translateY: offsetY }, { rotate: angle }],
          }}
        >
          <View
            className="aspect-[5/4] rounded-control p-4"
            style={{ backgroundColor: CATEGORY_COLORS[category].tint }}
          >
            <Image source={image} contentFit="contain" style={{ flex: 1 }} />
          </View>
          <Text variant="captionStrong" numberOfLines={1} className="px-0.5">
            {t(`session.showcase.${name}`)}
          </Text>
        </Card>
      ))}
    </View>
  );
}
