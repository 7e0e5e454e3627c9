import { z } from 'zod';

/** A Firestore write as plain data, so that it can wait in the outbox. */
const documentWriteSchema = z.object({
  /** `create` is a `set` that the rules allow once. Repeating it counts as success. */
  operation: z.enum(['create', 'set', 'merge', 'delete']),
  path: z.string(),
  data: z.record(z.string(), z.unknown()).optional(),
  /** The fields that take the server's time. */
  timestampFields: z.array(z.string()).optional(),
});
export type DocumentWrite = z.infer<typeof documentWriteSchema>;

export const outboxEntrySchema = z.object({
  sequence: z.int(),
  queuedAt: z.number(),
  /** A refused `message` waits for the member to retry or delete it. A refused `change` is dropped. */
  kind: z.enum(['message', 'change']),
  status: z.enum(['pending', 'failed', 'sent']),
  /** Committed as one batch. */
  writes: z.array(documentWriteSchema).min(1),
});
export type OutboxEntry = z.infer<typeof outboxEntrySchema>;

interface QueuedWrite {
  id: string;
  entry: OutboxEntry;
  operation: DocumentWrite['operation'];
  /** The written fields, with the device's time in place of the server's. */
  fields: Record<string, unknown>;
}

export function listQueuedWrites(entries: OutboxEntry[], collectionPath: string): QueuedWrite[] {
  return entries.flatMap((entry) =>
    entry.writes
      .filter(({ path }) => path.slice(0, path.lastIndexOf('/')) === collectionPath)
      .map(({ path, operation, data, timestampFields = [] }) => {
        const id = path.slice(collectionPath.length + 1);
        const timestamps = Object.fromEntries(timestampFields.map((field) => [field, entry.queuedAt]));
        return { id, entry, operation, fields: { ...data, ...timestamps, id } };
      }),
  );
}

/** Returns `documents` as they will be once the queued writes to `collectionPath` have landed. */
export function applyQueuedWrites<T extends { id: string }>(
  documents: T[],
  entries: OutboxEntry[],
  collectionPath: string,
  schema: z.ZodType<T>,
): T[] {
  const queuedWrites = listQueuedWrites(entries, collectionPath);
  if (queuedWrites.length === 0) return documents;

  const documentsById = new Map(documents.map((document) => [document.id, document]));
  for (const { id, operation, fields } of queuedWrites) {
    const base = operation === 'merge' ? documentsById.get(id) : undefined;
    const document = schema.safeParse({ ...base, ...fields }).data;
    if (operation === 'delete') documentsById.delete(id);
    else if (document) documentsById.set(id, document);
  }
  return [...documentsById.values()];
}
