import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Locality } from '@/domain/localities/locality';
import { getStoreChanges } from '@/domain/stores/storeForm';
import { useGoBack } from '@/hooks/core/useGoBack';
import { showToast } from '@/hooks/core/useToast';
import { useMyStore } from '@/hooks/stores/useMyStore';
import { useUpdateStore } from '@/hooks/stores/useStoreMutations';

import { LocalitiesGate } from './LocalitiesGate';
import { StoreEditor } from './StoreEditor';

function EditStoreForm({ localities }: { localities: Locality[] }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  // Changes are measured against the store as the form first showed it.
  const [initialStore] = useState(useMyStore());
  const updateStore = useUpdateStore(initialStore.id);

  const closeEditor = useEffectEvent(() => {
    showToast(t('stores.editor.saved'));
    goBack();
  });
  useEffect(() => {
    if (updateStore.isSuccess) closeEditor();
  }, [updateStore.isSuccess]);

  return (
    <StoreEditor
      title={t('stores.home.storeProfile')}
      submitLabel={t('common.save')}
      localities={localities}
      store={initialStore}
      saveStatus={updateStore.status}
      onSubmit={(values) => updateStore.mutate(getStoreChanges(initialStore, values))}
    />
  );
}

export function EditStoreScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <LocalitiesGate title={t('stores.home.storeProfile')}>
      {(localities) => <EditStoreForm localities={localities} />}
    </LocalitiesGate>
  );
}
