import StoreIcon from 'lucide-react-native/icons/store';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import { TextButton } from '@/components/ui/TextButton';
import type { Store } from '@/domain/stores/store';
import { useStore } from '@/hooks/stores/useStore';
import { getErrorMessage } from '@/locales/errorMessages';

import { StoreRow } from './StoreRow';

interface TargetStoreProps {
  storeId: string;
  onLoad: (store: Store) => void;
  onChange: () => void;
}

export function TargetStore({ storeId, onLoad, onChange }: TargetStoreProps): ReactElement {
  const { t } = useTranslation();
  const { data: store, error, refetch } = useStore(storeId);
  const changeLabel = t('requirements.form.changeStore');

  const reportStore = useEffectEvent(onLoad);
  useEffect(() => {
    if (store) reportStore(store);
  }, [store]);

  if (store) {
    return (
      <Card className="px-3 py-1">
        <StoreRow store={store}>
          <TextButton label={changeLabel} onPress={onChange} />
        </StoreRow>
      </Card>
    );
  }
  if (store === null) {
    return (
      <Notice
        icon={StoreIcon}
        message={t('refusals.requirement_store_unavailable')}
        action={{ label: changeLabel, onPress: onChange }}
      />
    );
  }
  if (error) {
    return (
      <Notice
        icon={StoreIcon}
        message={getErrorMessage(error)}
        action={{ label: t('common.retry'), onPress: refetch }}
      />
    );
  }
  return <Skeleton className="h-[70px]" />;
}
