import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { QueryView, type QueryViewProps } from '../states/QueryView';

import { useScrollProps } from './useScrollProps';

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
