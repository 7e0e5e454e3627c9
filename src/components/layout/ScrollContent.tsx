import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { useScrollProps } from './useScrollProps';
import { QueryView, type QueryViewProps } from '../states/QueryView';

export function ScrollContent({ children }: { children: ReactNode }): ReactNode {
  return <ScrollView {...useScrollProps()}>{children}</ScrollView>;
}

/** Scrolling content that comes from a query, with its loading, error and offline states. */
export function QueryContent<T>(props: QueryViewProps<T>): ReactNode {
  return (
    <ScrollView {...useScrollProps(props.query)}>
      <QueryView {...props} />
    </ScrollView>
  );
}
