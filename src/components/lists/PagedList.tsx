import type { ReactNode } from 'react';

import type { QueryState } from '../../hooks/queryState';
import type { Page } from '../../services/firebase/reads';
import { Skeleton } from '../states/Skeleton';

import { ItemList, type ItemListProps } from './ItemList';

interface PagedQueryState<T> extends QueryState<{ pages: Page<T>[] }> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage(): unknown;
}

interface PagedListProps<T> extends Pick<ItemListProps<T>, 'renderItem' | 'empty' | 'header'> {
  query: PagedQueryState<T>;
  isHidden?(item: T): boolean;
}

/** An item can move to a later page between two requests, so repeated ids are dropped. */
export function listPagedItems<T extends { id: string }>(query: PagedQueryState<T>): T[] {
  const items = query.currentData?.pages.flatMap((page) => page.items) ?? [];
  return [...new Map(items.map((item) => [item.id, item])).values()];
}

export function PagedList<T extends { id: string }>({
  query,
  isHidden,
  ...props
}: PagedListProps<T>): ReactNode {
  return (
    <ItemList
      {...props}
      query={query}
      items={listPagedItems(query).filter((item) => !isHidden?.(item))}
      footer={query.isFetchingNextPage ? <Skeleton cardCount={1} /> : null}
      onEndReached={query.hasNextPage && !query.isFetching ? () => query.fetchNextPage() : undefined}
    />
  );
}
