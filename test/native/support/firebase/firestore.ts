// Stands in for the reads, listeners, writes and reconnect modules of src/services/firebase.
import { z } from 'zod';

import { AppError } from '../../../../models/errors';

import { database } from './database';

let idCount = 0;

export const cursorSchema = z.object({ id: z.string() });

// Unlike the app, these reads throw on a malformed document, so that a stale fixture is noticed.
const readDocument = (path, schema) => schema.nullable().parse(database.getDocument(path));
const readDocuments = (spec, schema) => z.array(schema).parse(database.runQuery(spec));

function requireConnection() {
  if (!database.isConnected) throw new AppError('offline');
}

export async function fetchDocument(path, schema) {
  requireConnection();
  return readDocument(path, schema);
}

export { fetchDocument as fetchVisibleDocument };

export async function fetchDocuments(spec, schema) {
  requireConnection();
  return readDocuments(spec, schema);
}

export async function fetchPage(spec, schema, cursor, pageSize = 20) {
  const documents = await fetchDocuments(spec, schema);
  const startIndex = documents.findIndex(({ id }) => id === cursor?.id) + 1;
  const items = documents.slice(startIndex, startIndex + pageSize);
  return { items, nextCursor: items.length === pageSize ? { id: items.at(-1).id } : null };
}

function watchDatabase(onSnapshot) {
  // Firestore never delivers the first snapshot synchronously.
  if (database.isConnected) queueMicrotask(onSnapshot);
  return database.addListener(onSnapshot);
}

export function watchDocument(path, schema, observer) {
  return watchDatabase(() => observer.onValue(readDocument(path, schema)));
}

export function watchDocuments(spec, schema, observer, { maxCount = Infinity } = {}) {
  return watchDatabase(() => {
    const items = readDocuments(spec, schema).slice(0, maxCount);
    observer.onValue({ items, isFull: items.length === maxCount });
  });
}

export function createId() {
  idCount += 1;
  return `generated-${idCount}`;
}

/** Stays pending while disconnected, as Firestore's writes do. */
export async function commitWrites(writes) {
  if (!database.isConnected) await new Promise<void>((resolve) => database.addListener(resolve));
  for (const { operation, path, data, timestampFields = [] } of writes) {
    const storedFields = operation === 'merge' ? database.getDocument(path) : null;
    const timestamps = Object.fromEntries(timestampFields.map((field) => [field, Date.now()]));
    database.setDocument(path, operation === 'delete' ? null : { ...storedFields, ...data, ...timestamps });
  }
  return 'written';
}

export { commitWrites as saveWrites };

export async function reconnectFirestore() {
  database.setConnected(true);
}
