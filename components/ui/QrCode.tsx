import { type ReactElement, useMemo } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { toQR } from 'toqr';

import { THEME_COLORS } from '@/constants/theme';

/** H restores 30% of a damaged code, and L keeps a long value's modules large. `toqr` hides this enum. */
const ERROR_CORRECTION_LEVELS = { L: 1, H: 2 } as const;
type ErrorCorrection = keyof typeof ERROR_CORRECTION_LEVELS;

interface QrCodeProps {
  value: string;
  size: number;
  errorCorrection: ErrorCorrection;
}

function buildModulePath(
  value: string,
  errorCorrection: ErrorCorrection,
): { path: string; sideCount: number } {
  const modules = toQR(value, ERROR_CORRECTION_LEVELS[errorCorrection]);
  const sideCount = Math.sqrt(modules.length);
  const squares = Array.from(modules, (isDark, index) =>
    isDark ? `M${index % sideCount} ${Math.floor(index / sideCount)}h1v1h-1z` : '',
  );
  return { path: squares.join(''), sideCount };
}

/** Dark on light in both themes, as scanners need. The parent supplies the light margin. */
export function QrCode({ value, size, errorCorrection }: QrCodeProps): ReactElement {
  const { path, sideCount } = useMemo(
    () => buildModulePath(value, errorCorrection),
    [value, errorCorrection],
  );
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${sideCount} ${sideCount}`}>
      <Rect width={sideCount} height={sideCount} fill={THEME_COLORS.light.surface} />
      <Path d={path} fill={THEME_COLORS.light.foreground} />
    </Svg>
  );
}
