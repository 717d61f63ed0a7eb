import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';

import { THEME_COLORS } from '@/constants/theme';

import { RowLabel, type RowLabelProps } from './RowLabel';
import { useThemeColors } from './ThemeScope';

interface SwitchRowProps extends RowLabelProps {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({
  label,
  description,
  value,
  onChange,
  isDisabled,
}: SwitchRowProps): ReactElement {
  const colors = useThemeColors();
  return (
    <View className="min-h-button flex-row items-center gap-3 py-2">
      <RowLabel label={label} description={description} />
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={isDisabled}
        trackColor={{ false: colors.muted, true: colors.success }}
        thumbColor={THEME_COLORS.light.surface}
        ios_backgroundColor={colors.muted}
      />
    </View>
  );
}
