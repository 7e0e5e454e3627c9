import { useMemo } from 'react';

import type { QueryState } from './queryState';
import { useQueuedMessages } from './useQueuedMessages';
import { useMemberId } from './useSession';
import { EMPTY_HISTORY, listDisplayedMessages } from '../../models/messageHistory';
import type { DisplayedMessage, InboxEntry } from '../../models/messaging';
import {
  useDeletedMessagesQuery,
  useLoadOlderMessagesMutation,
  useMessageHistoryQuery,
} from '../store/messageApi';

interface Messages {
  query: QueryState<unknown>;
  /** Newest first. */
  messages: DisplayedMessage[];
  hasOlder: boolean;
  isLoadingOlder: boolean;
  loadOlder(): Promise<void>;
}

export function useMessages({ id: conversationId, otherReadThrough }: InboxEntry): Messages {
  const address = { conversationId, memberId: useMemberId() };
  const query = useMessageHistoryQuery(address);
  const deleted = useDeletedMessagesQuery(address).currentData?.items;
  const queued = useQueuedMessages(conversationId);
  const [loadOlderMessages, { isLoading }] = useLoadOlderMessagesMutation();
  const { messages: confirmed, hasOlder } = query.currentData ?? EMPTY_HISTORY;
  const messages = useMemo(
    () => listDisplayedMessages({ confirmed, deleted: deleted ?? [], queued, otherReadThrough }),
    [confirmed, deleted, otherReadThrough, queued],
  );
  return {
    query,
    messages,
    hasOlder,
    isLoadingOlder: isLoading,
    async loadOlder() {
      const cursor = confirmed.at(-1);
      if (cursor) await loadOlderMessages({ address, cursor }).unwrap();
    },
  };
}
