import { useLocalSearchParams, useRouter } from 'expo-router';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RequirementSkeleton } from '@/components/requirements/RequirementSkeleton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useRequirement } from '@/hooks/requirements/useRequirements';

import { RequestDetailBody } from './RequestDetailBody';

export function RequestDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRequirement(id);

  return (
    <Screen>
      <ScreenHeader title={t('requirements.detail.title')} />
      <QueryState query={query} skeleton={<RequirementSkeleton className="px-4 pt-1" />}>
        {(requirement) =>
          requirement ? (
            <RequestDetailBody requirement={requirement} />
          ) : (
            <EmptyState
              icon={MessageCircleOff}
              title={t('requirements.detail.missingTitle')}
              message={t('requirements.detail.missingMessage')}
            >
              <Button
                label={t('requirements.detail.showRequests')}
                onPress={() => router.dismissTo('/requests')}
              />
            </EmptyState>
          )
        }
      </QueryState>
    </Screen>
  );
}
