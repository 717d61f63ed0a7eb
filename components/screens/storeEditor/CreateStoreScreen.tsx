import { useRouter } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { Locality } from '@/domain/localities/locality';
import { convertToStoreDetails } from '@/domain/stores/storeForm';
import { useCreateStore } from '@/hooks/stores/useStoreMutations';
import { useProfile } from '@/hooks/users/useProfile';

import { LocalitiesGate } from './LocalitiesGate';
import { StoreEditor } from './StoreEditor';

function CreateStoreForm({ localities }: { localities: Locality[] }): ReactElement {
  const { t } = useTranslation();
  const createStore = useCreateStore();
  return (
    <StoreEditor
      title={t('stores.create')}
      submitLabel={t('stores.editor.createSubmit')}
      localities={localities}
      store={null}
      saveStatus={createStore.status}
      onSubmit={(values) => createStore.mutate(convertToStoreDetails(values))}
    />
  );
}

/** Leaves for My Store as soon as the user has a store, even if the call's response was lost. */
export function CreateStoreScreen(): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const hasStore = useProfile().storeId !== null;

  useEffect(() => {
    if (hasStore) router.dismissTo('/my-store');
  }, [hasStore, router]);

  if (hasStore) return null;
  return (
    <LocalitiesGate title={t('stores.create')}>
      {(localities) => <CreateStoreForm localities={localities} />}
    </LocalitiesGate>
  );
}
