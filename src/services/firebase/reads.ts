import { doc, getDocFromServer, getDocsFromServer, limit, startAfter, Timestamp } from 'firebase/firestore';
import { z } from 'zod';

import type { QuerySpec } from '../../../models/querySpec';

import { getBackend } from './backend';
import { reconnectUnlessRecent } from './reconnect';
import { buildQuery, parseSnapshot, parseSnapshots } from './snapshots';
import { toErrorInfo } from './toErrorInfo';
import { withTimeout } from './withTimeout';

// These reads insist on the server, because with no connection getDocs resolves with an empty result.

const DEFAULT_PAGE_SIZE = 20;
const WHOLE_COLLECTION_TIMEOUT_MS = 45_000;

/** The sort value and id of a page's last document. */
export const cursorSchema = z.object({
  id: z.string(),
  value: z.union([z.string(), z.number(), z.object({ millis: z.number() })]),
});
export type Cursor = z.infer<typeof cursorSchema>;

export interface Page<T> {
  items: T[];
  nextCursor: Cursor | null;
}

/** While the SDK waits out its backoff it fails reads without trying, so such a failure gets one real attempt. */
function readFromServer<T>(read: () => Promise<T>, timeoutMs?: number): Promise<T> {
  const result = read().catch(async (error: unknown) => {
    if (toErrorInfo(error).code !== 'offline') throw error;
    await reconnectUnlessRecent();
    return read();
  });
  return withTimeout(result, timeoutMs);
}

export async function fetchDocument<T>(path: string, schema: z.ZodType<T>): Promise<T | null> {
  return parseSnapshot(
    await readFromServer(() => getDocFromServer(doc(getBackend().firestore, path))),
    schema,
  );
}

/** The rules refuse to read hidden and unpublished documents. To a reader, those are simply gone. */
export function fetchVisibleDocument<T>(path: string, schema: z.ZodType<T>): Promise<T | null> {
  return fetchDocument(path, schema).catch((error: unknown) => {
    if (toErrorInfo(error).code === 'not-allowed') return null;
    throw error;
  });
}

export async function fetchDocuments<T>(spec: QuerySpec, schema: z.ZodType<T>): Promise<T[]> {
  const { docs } = await readFromServer(
    () => getDocsFromServer(buildQuery(spec)),
    WHOLE_COLLECTION_TIMEOUT_MS,
  );
  return parseSnapshots(docs, schema);
}

export async function fetchPage<T>(
  spec: QuerySpec,
  schema: z.ZodType<T>,
  cursor: Cursor | null,
  pageSize: number = DEFAULT_PAGE_SIZE,
): Promise<Page<T>> {
  const cursorValue =
    typeof cursor?.value === 'object' ? Timestamp.fromMillis(cursor.value.millis) : cursor?.value;
  const start = cursor ? [startAfter(cursorValue, cursor.id)] : [];
  const { docs } = await readFromServer(() => getDocsFromServer(buildQuery(spec, ...start, limit(pageSize))));

  const items = parseSnapshots(docs, schema);
  const lastDocument = docs[pageSize - 1];
  if (!lastDocument || !spec.orderBy) return { items, nextCursor: null };
  const value = lastDocument.get(spec.orderBy[0]);
  return {
    items,
    nextCursor: {
      id: lastDocument.id,
      value: value instanceof Timestamp ? { millis: value.toMillis() } : value,
    },
  };
}
