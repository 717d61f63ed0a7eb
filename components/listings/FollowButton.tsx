import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import type { Toggle } from '@/hooks/core/useToggle';

interface FollowButtonProps {
  follow: Toggle;
  className?: string;
}

export function FollowButton({ follow, className }: FollowButtonProps): ReactElement {
  const { t } = useTranslation();
  const { isActive, setActive } = follow;
  return (
    <Button
      label={t(isActive ? 'listings.following' : 'listings.follow')}
      icon={isActive ? Check : Plus}
      variant={isActive ? 'secondary' : 'primary'}
      isCompact
      onPress={() => setActive(!isActive)}
      className={className}
    />
  );
}
