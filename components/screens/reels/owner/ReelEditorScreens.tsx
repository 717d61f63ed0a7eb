import { useLocalSearchParams } from 'expo-router';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { CardListSkeleton } from '@/components/ui/Skeleton';
import { useReelToRetry } from '@/hooks/reels/useOwnReels';

import { ReelEditor } from './ReelEditor';

export function NewReelScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('reels.owner.add')} />
      <ReelEditor reel={null} />
    </Screen>
  );
}

export function RetryReelScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useReelToRetry(id);
  return (
    <Screen>
      <ScreenHeader title={t('reels.editor.retryTitle')} />
      <QueryState query={query} skeleton={<CardListSkeleton className="px-4" />}>
        {(reel) =>
          reel ? (
            <ReelEditor reel={reel} />
          ) : (
            <EmptyState
              icon={CircleSlash}
              title={t('reels.editor.goneTitle')}
              message={t('reels.editor.goneMessage')}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
