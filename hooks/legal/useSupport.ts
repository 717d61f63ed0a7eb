import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useServices } from '@/hooks/useServices';
import { showToast } from '@/state/toast';

interface Support {
  email: string;
  appVersion: string | undefined;
  composeEmail: () => void;
}

export function useSupport(): Support {
  const { t } = useTranslation();
  const email = useServices().supportEmail;
  return {
    email,
    appVersion: Constants.expoConfig?.version,
    composeEmail() {
      Linking.openURL(`mailto:${email}`).catch(() =>
        showToast(t('legal.supportUnavailable', { email }), 'error'),
      );
    },
  };
}
