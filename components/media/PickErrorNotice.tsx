import CameraOff from 'lucide-react-native/icons/camera-off';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { RefusalError } from '@/domain/refusal';
import { getErrorMessage } from '@/locales/errorMessages';

/** Explains why a picker failed, with a link to the settings if a permission was refused. */
export function PickErrorNotice({ error }: { error: unknown }): ReactElement {
  const { t } = useTranslation();
  const isRefused = error instanceof RefusalError && error.reason === 'camera_refused';
  const action = { label: t('common.openSettings'), onPress: () => Linking.openSettings() };
  return (
    <Notice
      icon={isRefused ? CameraOff : CircleAlert}
      message={getErrorMessage(error)}
      action={isRefused ? action : undefined}
    />
  );
}
