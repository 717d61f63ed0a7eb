import Hourglass from 'lucide-react-native/icons/hourglass';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { getWiderRadiusKm } from '@/domain/geo/searchArea';
import type { Requirement } from '@/domain/requirements/requirement';
import { useIsOnline } from '@/hooks/core/useIsOnline';
import { useWidenRequirement } from '@/hooks/requirements/useRequirementMutations';

function NoStoresReached({ requirement }: { requirement: Requirement }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const widenRequirement = useWidenRequirement(requirement.id);
  const { radiusKm, targetType } = requirement;
  const widerRadiusKm = targetType === 'nearby' ? getWiderRadiusKm(radiusKm) : null;

  return (
    <EmptyState
      icon={MapPinOff}
      title={t('requirements.detail.unreachedTitle')}
      message={
        targetType === 'nearby'
          ? t('requirements.detail.unreachedMessage', { radiusKm })
          : t('requirements.detail.storeUnreachedMessage')
      }
    >
      {widerRadiusKm !== null && (
        <Button
          label={t('requirements.detail.widen', { radiusKm: widerRadiusKm })}
          isLoading={widenRequirement.isPending}
          isDisabled={!isOnline}
          onPress={() => widenRequirement.mutate(widerRadiusKm)}
        />
      )}
    </EmptyState>
  );
}

interface NoRepliesProps {
  requirement: Requirement;
  isActive: boolean;
}

/** Says why a requirement has no replies, and what to do about it. */
export function NoReplies({ requirement, isActive }: NoRepliesProps): ReactElement | null {
  const { t } = useTranslation();
  if (requirement.moderationStatus === 'hidden') return null;
  if (!isActive) {
    return (
      <EmptyState
        icon={MessageCircleOff}
        title={t('requirements.detail.endedTitle')}
        message={t('requirements.detail.endedMessage')}
      />
    );
  }
  if (requirement.isFanOutComplete && requirement.reachedStoreCount === 0) {
    return <NoStoresReached requirement={requirement} />;
  }
  return (
    <EmptyState
      icon={Hourglass}
      title={t('requirements.detail.waitingTitle')}
      message={t('requirements.detail.waitingMessage')}
    />
  );
}
