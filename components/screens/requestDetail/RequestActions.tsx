import { useRouter } from 'expo-router';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineHint } from '@/components/requirements/OfflineHint';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import type { Requirement } from '@/domain/requirements/requirement';
import { useIsOnline } from '@/hooks/core/useIsOnline';
import { useCloseRequirement } from '@/hooks/requirements/useRequirementMutations';

interface RequestActionsProps {
  requirement: Requirement;
  isActive: boolean;
}

/** Closes an active requirement, or reposts one that has ended and is not hidden. */
export function RequestActions({
  requirement,
  isActive,
}: RequestActionsProps): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const isOnline = useIsOnline();
  const closeRequirement = useCloseRequirement();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id, moderationStatus } = requirement;
  if (!isActive && moderationStatus === 'hidden') return null;

  return (
    <ScreenFooter>
      {!isOnline && <OfflineHint />}
      {isActive ? (
        <Button
          label={t('requirements.detail.close')}
          variant="secondary"
          isDisabled={!isOnline}
          onPress={() => setIsConfirming(true)}
        />
      ) : (
        <Button
          label={t('requirements.detail.repost')}
          icon={RotateCcw}
          isDisabled={!isOnline}
          onPress={() => router.push({ pathname: '/request/new', params: { repostId: id } })}
        />
      )}
      {isConfirming && isActive && (
        <ConfirmSheet
          title={t('requirements.detail.closeTitle')}
          message={t('requirements.detail.closeMessage')}
          confirmLabel={t('requirements.detail.confirmClose')}
          cancelLabel={t('requirements.detail.keepOpen')}
          isPending={closeRequirement.isPending}
          onConfirm={() => closeRequirement.mutate(id, { onSuccess: () => setIsConfirming(false) })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </ScreenFooter>
  );
}
