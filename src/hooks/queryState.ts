/** The part of an RTK Query result that the loading, error and list views need. */
export interface QueryState<T> {
  /** Unlike `data`, this is never the result for an earlier argument, such as the previous country. */
  currentData?: T;
  error?: unknown;
  isFetching: boolean;
}
