import { doc, limit, onSnapshot } from 'firebase/firestore';
import type { z } from 'zod';

import type { QuerySpec } from '../../../models/querySpec';

import { getBackend } from './backend';
import { buildQuery, parseSnapshot } from './snapshots';

// The listeners skip snapshots from Firestore's memory cache: offline they are empty, and would replace
// the stored copy. Metadata changes are included in order to see the step from cache to server.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

export type Unsubscribe = () => void;

export interface Observer<T> {
  onValue(value: T): void;
  onError(error: unknown): void;
}

export interface LiveList<T> {
  items: T[];
  /** Whether the query reached `maxCount`, so that more documents may exist. */
  isFull: boolean;
}

interface ListOptions {
  maxCount?: number;
  omitsPendingWrites?: boolean;
}

export function watchDocument<T>(
  path: string,
  schema: z.ZodType<T>,
  observer: Observer<T | null>,
): Unsubscribe {
  return onSnapshot(
    doc(getBackend().firestore, path),
    LISTEN_OPTIONS,
    (snapshot) => {
      if (!snapshot.metadata.fromCache) observer.onValue(parseSnapshot(snapshot, schema));
    },
    observer.onError,
  );
}

export function watchDocuments<T>(
  spec: QuerySpec,
  schema: z.ZodType<T>,
  observer: Observer<LiveList<T>>,
  { maxCount, omitsPendingWrites = false }: ListOptions = {},
): Unsubscribe {
  const itemsById = new Map<string, T | null>();
  return onSnapshot(
    maxCount ? buildQuery(spec, limit(maxCount)) : buildQuery(spec),
    LISTEN_OPTIONS,
    (snapshot) => {
      // Only changed documents are parsed, so an update costs the same in a list of any length.
      for (const { type, doc: changed } of snapshot.docChanges(LISTEN_OPTIONS)) {
        if (type === 'removed' || (omitsPendingWrites && changed.metadata.hasPendingWrites))
          itemsById.delete(changed.id);
        else itemsById.set(changed.id, parseSnapshot(changed, schema));
      }
      if (snapshot.metadata.fromCache) return;
      const items = snapshot.docs.flatMap(({ id }) => itemsById.get(id) ?? []);
      observer.onValue({ items, isFull: snapshot.size === maxCount });
    },
    observer.onError,
  );
}
