import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import type { Toggle } from '@/hooks/core/useToggle';

interface FollowButtonProps {
  follow: Toggle;
  /** False in a list's row, which needs the width for the store's name. */
  hasIcon?: boolean;
  className?: string;
}

export function FollowButton({
  follow,
  hasIcon = true,
  className,
}: FollowButtonProps): ReactElement {
  const { t } = useTranslation();
  const { isActive, setActive } = follow;
  const icon = isActive ? Check : Plus;
  return (
    <Button
      label={t(isActive ? 'listings.following' : 'listings.follow')}
      icon={hasIcon ? icon : undefined}
      variant={isActive ? 'secondary' : 'primary'}
      isCompact
      onPress={() => setActive(!isActive)}
      className={className}
    />
  );
}
