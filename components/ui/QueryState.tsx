import type { UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/core/useIsOnline';
import { getErrorMessage } from '@/locales/errorMessages';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';

export type QueryStatus = Pick<UseQueryResult, 'error' | 'isFetching'> & {
  refetch: () => Promise<unknown>;
};

/** What stands in for a query that has no data: offline, an error with retry, or `skeleton`. */
export function QueryFallback({
  query,
  skeleton,
}: {
  query: QueryStatus;
  skeleton: ReactNode;
}): ReactNode {
  const { t } = useTranslation();

  if (!useIsOnline()) {
    return (
      <EmptyState
        icon={WifiOff}
        title={t('common.offlineTitle')}
        message={t('common.offlineMessage')}
      />
    );
  }
  if (!query.error) return skeleton;
  return (
    <EmptyState
      icon={CloudOff}
      title={t('common.errorTitle')}
      message={getErrorMessage(query.error)}
    >
      <Button label={t('common.retry')} onPress={query.refetch} isLoading={query.isFetching} />
    </EmptyState>
  );
}

/** Says that the data on screen is from before a refresh that failed. */
export function RefreshFailedNotice({
  query,
  className,
}: {
  query: QueryStatus;
  className?: string;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!useIsOnline() || !query.error || query.isFetching) return null;
  return (
    <Notice
      icon={CloudOff}
      message={t('common.refreshFailed')}
      action={{ label: t('common.retry'), onPress: query.refetch }}
      className={className}
    />
  );
}

interface QueryStateProps<Data> {
  query: QueryStatus & { data: Data | undefined };
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, or the state that explains why there is none. */
export function QueryState<Data>({
  query,
  skeleton,
  children,
}: QueryStateProps<Data>): ReactElement {
  if (query.data === undefined) return <QueryFallback query={query} skeleton={skeleton} />;
  return (
    <>
      <RefreshFailedNotice query={query} className="mx-4 mb-2" />
      {children(query.data)}
    </>
  );
}
