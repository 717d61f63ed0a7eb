import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import type { ListingTarget } from '@/domain/listings/listing';
import { useSave } from '@/hooks/reactions/useReaction';

interface SaveButtonProps extends Pick<ComponentProps<typeof IconButton>, 'variant'> {
  target: ListingTarget;
}

export function SaveButton({ target, variant }: SaveButtonProps): ReactElement {
  const { t } = useTranslation();
  const { isActive, setActive } = useSave(target);
  return (
    <IconButton
      label={t('listings.save')}
      icon={Bookmark}
      variant={variant}
      isFilled={isActive}
      aria-selected={isActive}
      onPress={() => setActive(!isActive)}
    />
  );
}
