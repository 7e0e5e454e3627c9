export type QueryFilter = [field: string, operator: '==' | '>' | '>=' | 'array-contains', value: unknown];

/** A Firestore query as data, which the app and the server each turn into their SDK's query. */
export interface QuerySpec {
  /** A collection path or, with `isGroup`, a collection id. */
  path: string;
  isGroup?: boolean;
  filters: QueryFilter[];
  /** Ties are ordered by document id, in the same direction. */
  orderBy?: [field: string, direction: 'asc' | 'desc'];
}

/** Builds an equality filter for each field that is not `undefined`. */
export function matchFields(fields: Record<string, unknown>): QueryFilter[] {
  return Object.entries(fields)
    .filter(([, value]) => value !== undefined)
    .map(([field, value]) => [field, '==', value]);
}

/** Equality filters on one collection need no declared index. Every other query belongs in queries.ts. */
export function queryByFields(path: string, fields: Record<string, unknown> = {}): QuerySpec {
  return { path, filters: matchFields(fields) };
}
