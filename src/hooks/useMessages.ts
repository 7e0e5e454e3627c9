import { useCallback, useDeferredValue, useMemo } from 'react';

import { EMPTY_HISTORY, listDisplayedMessages } from '../../models/messageHistory';
import type { DisplayedMessage, InboxEntry } from '../../models/messaging';
import {
  useDeletedMessagesQuery,
  useLoadOlderMessagesMutation,
  useMessageHistoryQuery,
} from '../store/messageApi';

import type { QueryState } from './queryState';
import { useFeedback } from './useFeedback';
import { useQueuedMessages } from './useQueuedMessages';
import { useMemberId } from './useSession';

interface Messages {
  query: QueryState<unknown>;
  /** Newest first. */
  messages: DisplayedMessage[];
  hasOlder: boolean;
  isLoadingOlder: boolean;
  loadOlder(): void;
}

export function useMessages({ id: conversationId, otherReadThrough }: InboxEntry): Messages {
  const { runWithFeedback } = useFeedback();
  const memberId = useMemberId();
  const address = useMemo(() => ({ conversationId, memberId }), [conversationId, memberId]);
  const query = useMessageHistoryQuery(address);
  const deleted = useDeletedMessagesQuery(address).currentData?.items;
  // Deferring lets a new message's request leave before the list renders its bubble.
  const queued = useDeferredValue(useQueuedMessages(conversationId));
  const [loadOlderMessages, { isLoading }] = useLoadOlderMessagesMutation();
  const { messages: confirmed, hasOlder } = query.currentData ?? EMPTY_HISTORY;
  const messages = useMemo(
    () => listDisplayedMessages({ confirmed, deleted: deleted ?? [], queued, otherReadThrough }),
    [confirmed, deleted, otherReadThrough, queued],
  );
  const { id, sentAt } = confirmed.at(-1) ?? {};
  const loadOlder = useCallback(() => {
    if (id && sentAt) void runWithFeedback(loadOlderMessages({ address, cursor: { id, sentAt } }).unwrap());
  }, [address, id, loadOlderMessages, runWithFeedback, sentAt]);
  return { query, messages, hasOlder, isLoadingOlder: isLoading, loadOlder };
}
