import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { Tone } from './Text';
import { useThemeColors } from './ThemeScope';

export function Spinner({ tone = 'muted' }: { tone?: Tone }): ReactElement {
  const { t } = useTranslation();
  return <ActivityIndicator color={useThemeColors()[tone]} aria-label={t('common.loading')} />;
}
