import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { Store } from '@/domain/stores/store';
import { showToast } from '@/hooks/core/useToast';
import { useSetBlock } from '@/hooks/moderation/useBlocks';

export type NamedStore = Pick<Store, 'id' | 'name'>;

interface BlockSheetProps {
  store: NamedStore;
  onClose: () => void;
}

export function BlockSheet({ store, onClose }: BlockSheetProps): ReactElement {
  const { t } = useTranslation();
  const storeName = store.name;
  const setBlock = useSetBlock(store.id, () => {
    showToast(t('moderation.block.blocked', { storeName }));
    onClose();
  });

  return (
    <ConfirmSheet
      title={t('moderation.block.title', { storeName })}
      message={t('moderation.block.message')}
      confirmLabel={t('moderation.block.confirm')}
      isPending={setBlock.isPending}
      onConfirm={() => setBlock.mutate(true)}
      onClose={onClose}
    />
  );
}
