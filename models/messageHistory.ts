import {
  comparePositions,
  type DisplayedMessage,
  isReadThrough,
  type Message,
  type MessagePosition,
} from './messaging';

/** A run of a conversation's newest messages with no gap, newest first. */
export interface MessageHistory {
  messages: Message[];
  hasOlder: boolean;
}

export const EMPTY_HISTORY: MessageHistory = { messages: [], hasOlder: false };

/** `page` is the newest page. Older messages are kept only when it overlaps them, so no gap can hide. */
export function mergeNewestPage(history: MessageHistory, page: MessageHistory): MessageHistory {
  const overlapIndex = history.messages.findIndex((message) => message.id === page.messages.at(-1)?.id);
  if (!page.hasOlder || overlapIndex === -1) return page;
  return {
    messages: [...page.messages, ...history.messages.slice(overlapIndex + 1)],
    hasOlder: history.hasOlder,
  };
}

/** `page` holds the messages before `cursor`. It is ignored when the history no longer ends there. */
export function mergeOlderPage(
  history: MessageHistory,
  cursor: MessagePosition,
  page: MessageHistory,
): MessageHistory {
  if (history.messages.at(-1)?.id !== cursor.id) return history;
  return { messages: [...history.messages, ...page.messages], hasOlder: page.hasOlder };
}

interface MessageSources {
  /** Confirmed by the server, newest first. */
  confirmed: Message[];
  /** Recent deletions, which may lie outside the live page. */
  deleted: Message[];
  /** From the outbox, oldest first. */
  queued: DisplayedMessage[];
  otherReadThrough: MessagePosition | null;
}

/** Returns newest first. Queued messages always come last in time, whatever the device's clock says. */
export function listDisplayedMessages(sources: MessageSources): DisplayedMessage[] {
  const confirmedIds = new Set(sources.confirmed.map((message) => message.id));
  const deletedById = new Map(sources.deleted.map((message) => [message.id, message]));
  const confirmed = sources.confirmed.map((message): DisplayedMessage => ({
    ...(deletedById.get(message.id) ?? message),
    status: isReadThrough(message, sources.otherReadThrough) ? 'read' : 'sent',
  }));
  const queued = sources.queued.filter((message) => !confirmedIds.has(message.id));
  return [...queued.reverse(), ...confirmed];
}

/** Returns the oldest incoming message after `marker`, which the unread divider sits above. */
export function findFirstUnread(
  messages: Message[],
  memberId: string,
  marker: MessagePosition | null,
): Message | undefined {
  return messages
    .filter((message) => message.senderId !== memberId && !isReadThrough(message, marker))
    .sort(comparePositions)[0];
}
