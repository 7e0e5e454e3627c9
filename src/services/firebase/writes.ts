import { collection, doc, serverTimestamp, writeBatch } from 'firebase/firestore';
import { z } from 'zod';

import type { DocumentWrite } from '../../../models/writes';

import { getBackend } from './backend';
import { fetchVisibleDocument } from './reads';
import { toErrorInfo } from './toErrorInfo';
import { withTimeout } from './withTimeout';

/** `superseded`: an earlier try had already created the document, with other values. */
type WriteResult = 'written' | 'superseded';

/** Ids are made before the first try, so that a retry addresses the same document. */
export function createId(): string {
  return doc(collection(getBackend().firestore, 'ids')).id;
}

function commitBatch(writes: DocumentWrite[]): Promise<void> {
  const { firestore } = getBackend();
  const batch = writeBatch(firestore);
  for (const { operation, path, data, timestampFields = [] } of writes) {
    const timestamps = Object.fromEntries(timestampFields.map((field) => [field, serverTimestamp()]));
    if (operation === 'delete') batch.delete(doc(firestore, path));
    else batch.set(doc(firestore, path), { ...data, ...timestamps }, { merge: operation === 'merge' });
  }
  return batch.commit();
}

/** Stays pending while offline, because the SDK keeps retrying. Use `saveWrites` when a person is waiting. */
export async function commitWrites(writes: DocumentWrite[]): Promise<WriteResult> {
  try {
    await commitBatch(writes);
    return 'written';
  } catch (error) {
    // The rules also refuse a create whose first try landed while its answer was lost.
    const create = writes.find(({ operation }) => operation === 'create');
    if (!create || toErrorInfo(error).code !== 'not-allowed') throw error;
    const stored = await fetchVisibleDocument(create.path, z.looseObject({}));
    if (!stored) throw error;
    // Compared as JSON, because a value can be an array.
    const hasSameValues = Object.entries(create.data ?? {}).every(
      ([field, value]) => JSON.stringify(stored[field]) === JSON.stringify(value),
    );
    return hasSameValues ? 'written' : 'superseded';
  }
}

export function saveWrites(writes: DocumentWrite[]): Promise<WriteResult> {
  return withTimeout(commitWrites(writes));
}
