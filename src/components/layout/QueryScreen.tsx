import type { ReactNode } from 'react';

import { QueryPlaceholder, type QueryViewProps } from '../states/QueryView';

import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';

/** For a screen whose whole frame depends on its data. `title` heads the loading and error states. */
export function QueryScreen<T>({ title, query, children }: QueryViewProps<T> & { title: string }): ReactNode {
  if (query.currentData !== undefined && query.currentData !== null) return children(query.currentData);
  return (
    <Screen title={title}>
      <ScrollContent>
        <QueryPlaceholder query={query} />
      </ScrollContent>
    </Screen>
  );
}
