import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../hooks/useErrorMessage';
import { useIsOnline } from '../hooks/useIsOnline';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { LoadingState } from './LoadingState';

interface Props {
  query: { error: Error | null; isFetching: boolean; refetch: () => unknown };
}

/** The offline, error or loading state of a query that has no data yet. */
export function QueryFallback({ query }: Props): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();

  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title={t('offline.title')}
        message={t('offline.message')}
      />
    );
  }
  if (query.error && !query.isFetching) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('loadFailed')}
        message={getErrorMessage(query.error)}
      >
        <Button icon="refresh" label={t('retry')} onPress={() => query.refetch()} />
      </EmptyState>
    );
  }
  return <LoadingState />;
}
