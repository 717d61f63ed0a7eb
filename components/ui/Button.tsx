import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { mergeClassNames } from './mergeClassNames';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { className: 'bg-foreground', tone: 'background' },
  secondary: { className: 'border border-border bg-surface', tone: 'foreground' },
  plain: { className: '', tone: 'foreground' },
  danger: { className: 'bg-danger', tone: 'background' },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  className,
}: ButtonProps): ReactElement {
  const { className: variantClassName, tone } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      className={mergeClassNames(
        'flex-row items-center justify-center gap-2 rounded-control py-2',
        isCompact ? 'min-h-touch px-3' : 'min-h-button px-4',
        variantClassName,
        isDisabled && 'opacity-40',
        className,
      )}
    >
      {isLoading ? <Spinner tone={tone} /> : icon && <Icon icon={icon} size={18} tone={tone} />}
      <Text variant={isCompact ? 'bodyStrong' : 'title'} tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
