import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import type { Tone } from './Text';
import { useThemeColors } from './ThemeScope';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  tone?: Tone;
  isFilled?: boolean;
}

export function Icon({
  icon: Glyph,
  size = 20,
  tone = 'foreground',
  isFilled = false,
}: IconProps): ReactElement {
  const color = useThemeColors()[tone];
  return (
    <Glyph
      size={size}
      color={color}
      fill={isFilled ? color : 'none'}
      strokeWidth={1.9}
      aria-hidden
    />
  );
}
