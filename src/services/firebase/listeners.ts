import { doc, limit, onSnapshot } from 'firebase/firestore';
import type { z } from 'zod';

import { getBackend } from './backend';
import { buildQuery, parseSnapshot, parseSnapshots } from './snapshots';
import type { QuerySpec } from '../../../models/querySpec';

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
  return onSnapshot(
    maxCount ? buildQuery(spec, limit(maxCount)) : buildQuery(spec),
    LISTEN_OPTIONS,
    ({ docs, metadata }) => {
      if (metadata.fromCache) return;
      const included = omitsPendingWrites
        ? docs.filter((snapshot) => !snapshot.metadata.hasPendingWrites)
        : docs;
      observer.onValue({ items: parseSnapshots(included, schema), isFull: docs.length === maxCount });
    },
    observer.onError,
  );
}
