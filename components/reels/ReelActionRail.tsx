import type { LucideIcon } from 'lucide-react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Heart from 'lucide-react-native/icons/heart';
import ShareIcon from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ShareSheet } from '@/components/listings/ShareSheet';
import { MoreButton } from '@/components/moderation/MoreButton';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ReelListing } from '@/domain/listings/listing';
import type { CountedToggle } from '@/hooks/core/useToggle';
import { useSave } from '@/hooks/reactions/useReaction';
import { formatNumber } from '@/locales/format';

interface RailButtonProps {
  label: string;
  text?: string;
  icon: LucideIcon;
  isActive?: boolean;
  onPress: () => void;
}

function RailButton({
  label,
  text = label,
  icon,
  isActive,
  onPress,
}: RailButtonProps): ReactElement {
  return (
    <Touchable
      label={label}
      aria-selected={isActive}
      onPress={onPress}
      className="min-h-touch min-w-14 items-center gap-1 py-2"
    >
      <Icon icon={icon} size={28} tone={isActive ? 'accent' : 'foreground'} isFilled={isActive} />
      <Text variant="captionStrong" isNumeric>
        {text}
      </Text>
    </Touchable>
  );
}

interface ReelActionRailProps {
  reel: ReelListing;
  like: CountedToggle;
}

export function ReelActionRail({ reel, like }: ReelActionRailProps): ReactElement {
  const { t } = useTranslation();
  const save = useSave(reel);
  const [isSharing, setIsSharing] = useState(false);
  const { count } = like;

  return (
    <View className="items-center">
      <RailButton
        label={count > 0 ? t('listings.likeWithCount', { count }) : t('listings.like')}
        text={count > 0 ? formatNumber(count) : undefined}
        icon={Heart}
        isActive={like.isActive}
        onPress={() => like.setActive(!like.isActive)}
      />
      <RailButton
        label={t('listings.save')}
        text={save.isActive ? t('reels.player.saved') : undefined}
        icon={Bookmark}
        isActive={save.isActive}
        onPress={() => save.setActive(!save.isActive)}
      />
      <RailButton label={t('common.share')} icon={ShareIcon} onPress={() => setIsSharing(true)} />
      <MoreButton
        store={{ id: reel.storeId, name: reel.storeName }}
        target={{ targetType: 'reel', targetId: reel.sourceId }}
        variant="plain"
      />
      {isSharing && <ShareSheet listing={reel} onClose={() => setIsSharing(false)} />}
    </View>
  );
}
