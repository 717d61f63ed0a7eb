import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useIsOnline } from '@/hooks/core/useIsOnline';
import { showToast } from '@/hooks/core/useToast';
import { useSetBlock } from '@/hooks/moderation/useBlocks';

interface UnblockButtonProps {
  storeId: string;
  isCompact?: boolean;
}

export function UnblockButton({ storeId, isCompact }: UnblockButtonProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const setBlock = useSetBlock(storeId, () => showToast(t('moderation.block.unblocked')));
  return (
    <Button
      label={t('moderation.block.unblock')}
      variant="secondary"
      isCompact={isCompact}
      isDisabled={!isOnline}
      isLoading={setBlock.isPending}
      onPress={() => setBlock.mutate(false)}
    />
  );
}
