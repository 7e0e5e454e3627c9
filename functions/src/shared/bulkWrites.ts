import type { DocumentData, DocumentReference } from 'firebase-admin/firestore';

import { buildQuery } from './database';
import type { QuerySpec } from '../../../models/querySpec';

const MAX_CONCURRENT_WRITES = 50;

export async function forEachMatch(
  spec: QuerySpec,
  write: (reference: DocumentReference) => Promise<unknown>,
): Promise<void> {
  const { docs } = await buildQuery(spec).select().get();
  for (let start = 0; start < docs.length; start += MAX_CONCURRENT_WRITES) {
    await Promise.all(docs.slice(start, start + MAX_CONCURRENT_WRITES).map(({ ref }) => write(ref)));
  }
}

export function deleteMatches(spec: QuerySpec): Promise<void> {
  return forEachMatch(spec, (reference) => reference.delete());
}

export function updateMatches(spec: QuerySpec, fields: DocumentData): Promise<void> {
  return forEachMatch(spec, (reference) => reference.update(fields));
}
