import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ReasonSheet } from '@/components/moderation/ReasonSheet';
import { Button } from '@/components/ui/Button';
import {
  AVAILABLE_ACTIONS,
  type ModerationCase,
  rankReasons,
} from '@/domain/moderation/moderationCase';
import { useIsOnline } from '@/hooks/core/useIsOnline';
import { showToast } from '@/hooks/core/useToast';
import { useResolveReport } from '@/hooks/moderation/useModerationQueue';

interface CaseActionsProps {
  moderationCase: ModerationCase;
}

export function CaseActions({ moderationCase }: CaseActionsProps): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isHiding, setIsHiding] = useState(false);
  const resolve = useResolveReport(({ status }) => {
    showToast(t(`moderation.queue.results.${status}`));
    setIsHiding(false);
  });
  const { targetType, targetId, status } = moderationCase;
  const actions = AVAILABLE_ACTIONS[status];
  if (actions.length === 0) return null;

  return (
    <View className="flex-row gap-2">
      {actions.map((action) => (
        <Button
          key={action}
          label={t(`moderation.queue.actions.${action}`)}
          variant={status === 'open' && action === 'hide' ? 'primary' : 'secondary'}
          isCompact
          isDisabled={!isOnline || resolve.isPending}
          isLoading={resolve.isPending && resolve.variables.action === action}
          onPress={() =>
            action === 'hide' ? setIsHiding(true) : resolve.mutate({ targetType, targetId, action })
          }
          className="flex-1"
        />
      ))}
      {isHiding && (
        <ReasonSheet
          title={t('moderation.queue.hideTitle')}
          message={t(
            `moderation.queue.${targetType === 'store' ? 'hideStoreMessage' : 'hideMessage'}`,
          )}
          confirmLabel={t('moderation.queue.hideConfirm')}
          initialReason={rankReasons(moderationCase)[0]?.reason}
          isPending={resolve.isPending}
          onConfirm={(reason) => resolve.mutate({ targetType, targetId, action: 'hide', reason })}
          onClose={() => setIsHiding(false)}
        />
      )}
    </View>
  );
}
