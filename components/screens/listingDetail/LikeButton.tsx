import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ListingTarget } from '@/domain/listings/listing';
import { useLike } from '@/hooks/reactions/useReaction';
import { formatNumber } from '@/locales/format';

interface LikeButtonProps {
  target: ListingTarget;
  likeCount: number;
}

export function LikeButton({ target, likeCount }: LikeButtonProps): ReactElement {
  const { t } = useTranslation();
  const { isActive, setActive, count } = useLike(target, likeCount);
  return (
    <Touchable
      label={count > 0 ? t('listings.likeWithCount', { count }) : t('listings.like')}
      aria-selected={isActive}
      onPress={() => setActive(!isActive)}
      className="min-h-touch flex-1 flex-row items-center justify-center gap-2 rounded-control border border-border bg-surface px-3 py-2"
    >
      <Icon icon={Heart} size={18} tone={isActive ? 'accent' : 'foreground'} isFilled={isActive} />
      <Text variant="bodyStrong" isNumeric>
        {count > 0 ? formatNumber(count) : t('listings.like')}
      </Text>
    </Touchable>
  );
}
