import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { RefusalError } from '@/domain/refusal';
import { getErrorMessage } from '@/locales/errorMessages';

/** Says why the device's position is unavailable, and links to settings after a refusal. */
export function LocationErrorNotice({ error }: { error: Error }): ReactElement {
  const { t } = useTranslation();
  const isDenied = error instanceof RefusalError && error.reason === 'location_denied';
  const openSettings = { label: t('common.openSettings'), onPress: () => Linking.openSettings() };
  return (
    <Notice
      icon={LocateOff}
      message={getErrorMessage(error)}
      action={isDenied ? openSettings : undefined}
    />
  );
}
