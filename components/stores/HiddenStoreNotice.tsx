import EyeOff from 'lucide-react-native/icons/eye-off';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { Store } from '@/domain/stores/store';
import { useUpdateStore } from '@/hooks/stores/useStoreMutations';

/** Tells the owner, the only user who can load a hidden store, why shoppers cannot see it. */
export function HiddenStoreNotice({ store }: { store: Store }): ReactElement | null {
  const { t } = useTranslation();
  const updateStore = useUpdateStore(store.id);

  if (store.moderationStatus === 'hidden') {
    const reason = t(`stores.moderationReasons.${store.moderationReason ?? 'other'}`);
    return (
      <Notice
        icon={ShieldAlert}
        tone="danger"
        title={t('stores.moderatedTitle')}
        message={t('stores.moderatedMessage', { reason })}
      />
    );
  }
  if (store.status === 'active') return null;
  return (
    <Notice
      icon={EyeOff}
      title={t('stores.hiddenTitle')}
      message={t('stores.hiddenMessage')}
      action={{ label: t('stores.show'), onPress: () => updateStore.mutate({ status: 'active' }) }}
    />
  );
}
