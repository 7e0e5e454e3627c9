import { type ChatState, getMessageKind, type InboxEntry, type Message } from '../../../models/messaging';
import { truncateText } from '../../../models/text';

import type { Conversation } from './conversation';

const PREVIEW_LENGTH = 120;

/** What is known about one member of a conversation. */
export interface MemberSide {
  memberId: string;
  state: ChatState;
  unreadCount: number;
  /** False while the chat rests on a community reply alone, and the member has neither accepted nor written. */
  hasConsented: boolean;
}

function getFolder(side: MemberSide, hasMessages: boolean, lastMessageAt: number): InboxEntry['folder'] {
  if ((side.state.archivedThrough ?? 0) >= lastMessageAt) return 'archived';
  if (side.hasConsented) return 'chats';
  return hasMessages ? 'requests' : null;
}

export function buildInboxEntry(
  conversation: Conversation,
  lastMessage: Message | null,
  side: MemberSide,
  otherSide: MemberSide | undefined,
): Omit<InboxEntry, 'id'> {
  const lastMessageAt = lastMessage?.sentAt ?? conversation.createdAt;
  const folder = getFolder(side, lastMessage !== null, lastMessageAt);
  const preview = lastMessage && {
    id: lastMessage.id,
    isOwn: lastMessage.senderId === side.memberId,
    kind: getMessageKind(lastMessage),
    text: truncateText(lastMessage.text, PREVIEW_LENGTH),
  };
  return {
    otherMember: conversation.participants.find(({ id }) => id !== side.memberId) ?? null,
    reason: conversation.reason,
    isOpen: conversation.isOpen,
    folder,
    isMuted: side.state.isMuted,
    unreadCount: side.unreadCount,
    hasAlert: side.unreadCount > 0 && folder === 'chats' && !side.state.isMuted,
    lastMessage: otherSide ? preview : null,
    lastMessageAt,
    readThrough: side.state.readThrough,
    // A stranger does not learn that their request was opened.
    otherReadThrough: otherSide?.hasConsented ? otherSide.state.readThrough : null,
  };
}
