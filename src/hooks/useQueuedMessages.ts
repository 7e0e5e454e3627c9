import { useMemo } from 'react';

import { type DisplayedMessage, messageSchema } from '../../models/messaging';
import { listQueuedWrites } from '../../models/writes';

import { useOutboxEntries } from './useOutboxEntries';

/** The conversation's messages that are in the outbox, oldest first. */
export function useQueuedMessages(conversationId: string): DisplayedMessage[] {
  const collectionPath = `conversations/${conversationId}/messages`;
  const entries = useOutboxEntries(collectionPath);
  return useMemo(
    () =>
      listQueuedWrites(entries, collectionPath).map(({ entry, fields }) => ({
        ...messageSchema.parse(fields),
        status: entry.status,
        outboxSequence: entry.sequence,
      })),
    [collectionPath, entries],
  );
}
