import type { ReactElement, ReactNode } from 'react';
import { FlatList } from 'react-native';

import type { QueryState } from '../../hooks/queryState';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useScrollProps } from '../layout/useScrollProps';
import { EmptyState, type EmptyStateProps } from '../states/EmptyState';
import { QueryPlaceholder } from '../states/QueryView';
import { StaleNotice } from '../states/StaleNotice';
import { Column } from '../ui/Stack';

export interface ItemListProps<T> {
  query: QueryState<unknown>;
  items: T[];
  renderItem(item: T): ReactElement;
  empty: EmptyStateProps;
  header?: ReactNode;
  footer?: ReactElement | null;
  onEndReached?(): void;
}

/** A virtualized list with its loading, error, empty and offline states. */
export function ItemList<T extends { id: string }>(props: ItemListProps<T>): ReactNode {
  const { query, items, renderItem, empty, header, footer, onEndReached } = props;
  const isOnline = useIsOnline();
  const hasData = query.currentData !== undefined;
  const isStale = hasData && (!isOnline || Boolean(query.error));
  return (
    <FlatList
      {...useScrollProps(query)}
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={
        isStale || header ? (
          <Column gap="md">
            {isStale && <StaleNotice error={query.error} />}
            {header}
          </Column>
        ) : null
      }
      ListEmptyComponent={hasData ? <EmptyState {...empty} /> : <QueryPlaceholder query={query} />}
      ListFooterComponent={footer}
      onEndReached={onEndReached}
      onEndReachedThreshold={0.5}
    />
  );
}
