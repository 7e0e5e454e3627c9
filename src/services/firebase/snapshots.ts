import {
  collection,
  documentId,
  type DocumentSnapshot,
  orderBy,
  query,
  type Query,
  type QueryConstraint,
  where,
} from 'firebase/firestore';
import type { z } from 'zod';

import type { QuerySpec } from '../../../models/querySpec';

import { getBackend } from './backend';

export function buildQuery(spec: QuerySpec, ...constraints: QueryConstraint[]): Query {
  const ordering = spec.orderBy ? [orderBy(...spec.orderBy), orderBy(documentId(), spec.orderBy[1])] : [];
  const filters = spec.filters.map((filter) => where(...filter));
  return query(collection(getBackend().firestore, spec.path), ...filters, ...ordering, ...constraints);
}

/** Returns `null` for a missing or malformed document. */
export function parseSnapshot<T>(snapshot: DocumentSnapshot, schema: z.ZodType<T>): T | null {
  if (!snapshot.exists()) return null;
  const result = schema.safeParse({ ...snapshot.data({ serverTimestamps: 'estimate' }), id: snapshot.id });
  if (!result.success) console.warn(`Skipped malformed document ${snapshot.ref.path}`, result.error.issues);
  return result.data ?? null;
}

/** One malformed document never blanks a list. */
export function parseSnapshots<T>(snapshots: DocumentSnapshot[], schema: z.ZodType<T>): T[] {
  return snapshots.map((snapshot) => parseSnapshot(snapshot, schema)).filter((document) => document !== null);
}
