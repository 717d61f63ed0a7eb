import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { mergeClassNames } from './mergeClassNames';
import type { Tone } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANT_CLASSES = {
  subtle: 'bg-subtle',
  surface: 'bg-surface',
  primary: 'bg-foreground',
  plain: '',
};

interface IconButtonProps extends TouchableProps {
  icon: LucideIcon;
  variant?: keyof typeof VARIANT_CLASSES;
  tone?: Tone;
  isFilled?: boolean;
  unreadCount?: number;
}

export function IconButton({
  label,
  icon,
  variant = 'subtle',
  tone = variant === 'primary' ? 'background' : 'foreground',
  isFilled,
  unreadCount = 0,
  className,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      label={unreadCount > 0 ? t('common.unread', { label, count: unreadCount }) : label}
      className={mergeClassNames(
        'h-touch w-touch items-center justify-center rounded-full',
        VARIANT_CLASSES[variant],
        touchableProps.disabled && 'opacity-40',
        className,
      )}
      {...touchableProps}
    >
      <Icon icon={icon} tone={tone} isFilled={isFilled} />
      <CountBadge count={unreadCount} className="absolute -right-0.5 -top-0.5" />
    </Touchable>
  );
}
