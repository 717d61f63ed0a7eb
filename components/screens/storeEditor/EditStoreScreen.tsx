import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Locality } from '@/domain/localities/locality';
import { getStoreChanges } from '@/domain/stores/storeForm';
import { useCloseEditor } from '@/hooks/catalogue/useCloseEditor';
import { useMyStore } from '@/hooks/stores/useMyStore';
import { useUpdateStore } from '@/hooks/stores/useStoreMutations';

import { LocalitiesGate } from './LocalitiesGate';
import { StoreEditor } from './StoreEditor';

function EditStoreForm({ localities }: { localities: Locality[] }): ReactElement {
  const { t } = useTranslation();
  // Changes are measured against the store as the form first showed it.
  const [initialStore] = useState(useMyStore());
  const updateStore = useUpdateStore(initialStore.id);
  useCloseEditor(updateStore.isSuccess, t('stores.editor.saved'));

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
