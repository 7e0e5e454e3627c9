import type { Change, CloudFunction, ParamsOf } from 'firebase-functions';
import { type DocumentSnapshot, type FirestoreEvent, onDocumentWritten } from 'firebase-functions/firestore';

type WriteEvent<Path extends string> = FirestoreEvent<Change<DocumentSnapshot> | undefined, ParamsOf<Path>>;
export type WriteTrigger<Path extends string = string> = CloudFunction<WriteEvent<Path>>;

/**
 * Events arrive at least once and in any order, and a failed one is retried. So `handle` should use the
 * event only to learn which document changed, and derive its result from the current data.
 */
export function createWriteTrigger<Path extends string>(
  document: Path,
  handle: (params: ParamsOf<Path>, change: Change<DocumentSnapshot>) => Promise<unknown>,
): WriteTrigger<Path> {
  return onDocumentWritten(
    { document, retry: true },
    (event) => event.data && handle(event.params, event.data),
  );
}

/** Returns the document after the write or, for a delete, before it. */
export function getLatestSnapshot({ before, after }: Change<DocumentSnapshot>): DocumentSnapshot {
  return after.exists ? after : before;
}
