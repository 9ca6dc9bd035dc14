import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Skeleton } from './Skeleton';
import { StateMessage } from './StateMessage';

/** Replaces content until all `queries` have data: a skeleton, or an error with a retry. */
export function QueryFallback({ queries }: { queries: UseQueryResult<unknown>[] }): ReactElement {
  const { t } = useTranslation();
  const failedQueries = queries.filter((query) => query.isError);
  if (failedQueries.length === 0) return <Skeleton />;
  return (
    <StateMessage
      icon="alert-circle-outline"
      tone="error"
      title={t('common.loadFailed.title')}
      message={t('common.loadFailed.message')}
      action={{
        label: t('common.retry'),
        onPress: () => failedQueries.forEach((query) => void query.refetch()),
      }}
    />
  );
}
