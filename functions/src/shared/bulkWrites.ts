import type { DocumentData, DocumentReference } from 'firebase-admin/firestore';

import type { QuerySpec } from '../../../models/querySpec';

import { buildQuery } from './database';

const MAX_CONCURRENT_WRITES = 50;

export async function writeInChunks<T>(items: T[], write: (item: T) => Promise<unknown>): Promise<void> {
  for (let start = 0; start < items.length; start += MAX_CONCURRENT_WRITES) {
    await Promise.all(items.slice(start, start + MAX_CONCURRENT_WRITES).map((item) => write(item)));
  }
}

export async function forEachMatch(
  spec: QuerySpec,
  write: (reference: DocumentReference) => Promise<unknown>,
): Promise<void> {
  const { docs } = await buildQuery(spec).select().get();
  await writeInChunks(docs, ({ ref }) => write(ref));
}

export function deleteMatches(spec: QuerySpec): Promise<void> {
  return forEachMatch(spec, (reference) => reference.delete());
}

export function updateMatches(spec: QuerySpec, fields: DocumentData): Promise<void> {
  return forEachMatch(spec, (reference) => reference.update(fields));
}
