import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import googleLogo from '@/assets/google-logo.png';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { Touchable } from '@/components/ui/Touchable';
import { GOOGLE_BUTTON_COLORS } from '@/constants/theme';

interface GoogleButtonProps {
  onPress: () => void;
  isLoading: boolean;
}

export function GoogleButton({ onPress, isLoading }: GoogleButtonProps): ReactElement {
  const { t } = useTranslation();
  const label = t('session.continueWithGoogle');
  return (
    <ThemeScope scheme="dark">
      <Touchable
        label={label}
        onPress={onPress}
        disabled={isLoading}
        aria-busy={isLoading}
        className="min-h-button flex-row items-center justify-center gap-3 rounded-control border px-4"
        style={GOOGLE_BUTTON_COLORS}
      >
        {isLoading ? <Spinner /> : <Image source={googleLogo} style={{ width: 20, height: 20 }} />}
        <Text variant="title">{label}</Text>
      </Touchable>
    </ThemeScope>
  );
}
