import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback, type QueryStatus } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { useGoBack } from '@/hooks/core/useGoBack';

const FIELD_KEYS = ['first', 'second', 'third', 'fourth'];

function FormSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="gap-5 px-4 pt-2">
      {FIELD_KEYS.map((key) => (
        <View key={key} className="gap-2">
          <Skeleton className="h-3.5 w-1/4" />
          <Skeleton className="h-button" />
        </View>
      ))}
    </SkeletonGroup>
  );
}

interface EditorFallbackProps {
  title: string;
  /** Its data is `null` for a deleted document. */
  query: QueryStatus & { data: unknown };
}

/** An editor whose document is loading, failed to load or no longer exists. */
export function EditorFallback({ title, query }: EditorFallbackProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <Screen>
      <ScreenHeader title={title} />
      {query.data === null ? (
        <EmptyState
          icon={SearchX}
          title={t('catalogue.goneTitle')}
          message={t('catalogue.goneMessage')}
        >
          <Button label={t('catalogue.goBack')} onPress={goBack} />
        </EmptyState>
      ) : (
        <QueryFallback query={query} skeleton={<FormSkeleton />} />
      )}
    </Screen>
  );
}
