import { createHash } from 'node:crypto';

import {
  type DocumentReference,
  type DocumentSnapshot,
  FieldPath,
  getFirestore,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';
import type { z } from 'zod';

import { AppError } from '../../../models/errors';
import type { QuerySpec } from '../../../models/querySpec';

export function getRef(path: string): DocumentReference {
  return getFirestore().doc(path);
}

export function runTransaction<T>(update: (transaction: Transaction) => Promise<T>): Promise<T> {
  return getFirestore().runTransaction(update);
}

export function buildQuery({ path, isGroup, filters, orderBy }: QuerySpec): Query {
  let query: Query = isGroup ? getFirestore().collectionGroup(path) : getFirestore().collection(path);
  for (const filter of filters) query = query.where(...filter);
  return orderBy ? query.orderBy(...orderBy).orderBy(FieldPath.documentId(), orderBy[1]) : query;
}

export async function countDocuments(query: Query): Promise<number> {
  return (await query.count().get()).data().count;
}

export function parseSnapshot<T>(snapshot: DocumentSnapshot | undefined, schema: z.ZodType<T>): T | null {
  return snapshot?.exists ? schema.parse({ ...snapshot.data(), id: snapshot.id }) : null;
}

export function requireDocument<T>(snapshot: DocumentSnapshot, schema: z.ZodType<T>): T {
  const document = parseSnapshot(snapshot, schema);
  if (document === null) throw new AppError('not-found');
  return document;
}

export async function readDocument<T>(path: string, schema: z.ZodType<T>): Promise<T | null> {
  return parseSnapshot(await getRef(path).get(), schema);
}

/** Derives a stable document id that does not reveal `parts`, such as a uid or an address. */
export function hashParts(...parts: string[]): string {
  return createHash('sha256').update(JSON.stringify(parts)).digest('hex').slice(0, 40);
}
