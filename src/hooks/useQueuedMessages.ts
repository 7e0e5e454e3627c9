import { useMemo } from 'react';

import { type DisplayedMessage, messageSchema } from '../../models/messaging';
import { listQueuedWrites } from '../../models/writes';
import { useAppSelector } from '../store/hooks';

/** The conversation's messages that are in the outbox, oldest first. */
export function useQueuedMessages(conversationId: string): DisplayedMessage[] {
  const entries = useAppSelector((state) => state.outbox);
  return useMemo(
    () =>
      listQueuedWrites(entries, `conversations/${conversationId}/messages`).map(({ entry, fields }) => ({
        ...messageSchema.parse(fields),
        status: entry.status,
        outboxSequence: entry.sequence,
      })),
    [conversationId, entries],
  );
}
