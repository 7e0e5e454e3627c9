import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isConnectionError } from '../../../models/errors';
import type { QueryState } from '../../hooks/queryState';
import { useRefresh } from '../../hooks/useRefresh';
import { toErrorInfo } from '../../services/firebase/toErrorInfo';

import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';
import { StaleNotice } from './StaleNotice';

/** What a query shows while it has no data: loading, failed, or gone (`null`). */
export function QueryPlaceholder({ query }: { query: QueryState<unknown> }): ReactNode {
  const { t } = useTranslation();
  const refresh = useRefresh();
  if (query.currentData === null) {
    return <EmptyState icon="search-off" title={t('states.goneTitle')} hint={t('states.goneHint')} />;
  }
  if (!query.error) return <Skeleton />;

  const error = toErrorInfo(query.error);
  return (
    <EmptyState
      icon={isConnectionError(error) ? 'cloud-off' : 'error-outline'}
      title={t('states.loadFailed')}
      hint={t(`errors.${error.code}`)}
      action={{ label: t('common.retry'), isLoading: query.isFetching, onPress: refresh }}
    />
  );
}

export interface QueryViewProps<T> {
  query: QueryState<T>;
  children(data: NonNullable<T>): ReactNode;
}

export function QueryView<T>({ query, children }: QueryViewProps<T>): ReactNode {
  if (query.currentData === undefined || query.currentData === null)
    return <QueryPlaceholder query={query} />;
  return (
    <>
      <StaleNotice error={query.error} />
      {children(query.currentData)}
    </>
  );
}
