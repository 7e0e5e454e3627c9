import { chatStateSchema, type MessagePosition, messageSchema } from '../../../models/messaging';
import { queryMessages, queryUndeletedMessagesFrom } from '../../../models/queries';
import { queryByFields } from '../../../models/querySpec';
import { buildQuery, countDocuments, getRef, parseSnapshot, runTransaction } from '../shared/database';

import { buildInboxEntry, type MemberSide } from './buildInboxEntry';
import { type Conversation, conversationSchema } from './conversation';

function countUnread(
  conversationId: string,
  senderId: string,
  marker: MessagePosition | null,
): Promise<number> {
  const incoming = buildQuery(queryUndeletedMessagesFrom(conversationId, senderId));
  return countDocuments(marker ? incoming.startAfter(new Date(marker.sentAt), marker.id) : incoming);
}

async function hasSentMessage(conversationId: string, senderId: string): Promise<boolean> {
  const sent = buildQuery(queryByFields(`conversations/${conversationId}/messages`, { senderId }));
  return (await countDocuments(sent.limit(1))) > 0;
}

async function readSide(
  conversationId: string,
  conversation: Conversation,
  memberId: string,
): Promise<MemberSide> {
  const stateSnapshot = await getRef(`conversations/${conversationId}/states/${memberId}`).get();
  const state = chatStateSchema.parse(stateSnapshot.data() ?? {});
  const otherId = conversation.memberIds.find((id) => id !== memberId);
  return {
    memberId,
    state,
    unreadCount: otherId ? await countUnread(conversationId, otherId, state.readThrough) : 0,
    hasConsented:
      conversation.reason.kind !== 'reply' ||
      state.isAccepted ||
      (await hasSentMessage(conversationId, memberId)),
  };
}

/** Recounts unread messages and rewrites both members' inbox entries. */
export function refreshInboxEntries(conversationId: string): Promise<void> {
  const conversationRef = getRef(`conversations/${conversationId}`);
  return runTransaction(async (transaction) => {
    // The lock on the conversation orders concurrent recounts, so the last to commit has read the latest data.
    // Messages are read outside the transaction, because a lock on them would delay the next message.
    const conversation = parseSnapshot(await transaction.get(conversationRef), conversationSchema);
    if (!conversation) return;
    const [newest, ...sides] = await Promise.all([
      buildQuery(queryMessages(conversationId)).limit(1).get(),
      ...conversation.memberIds.map((memberId) => readSide(conversationId, conversation, memberId)),
    ]);
    const lastMessage = parseSnapshot(newest.docs[0], messageSchema);
    const lastMessageAt = new Date(lastMessage?.sentAt ?? conversation.createdAt);

    const unread = Object.fromEntries(sides.map((side) => [side.memberId, side.unreadCount]));
    transaction.update(conversationRef, { lastMessageAt, unread });
    for (const side of sides) {
      const otherSide = sides.find((candidate) => candidate !== side);
      transaction.set(getRef(`users/${side.memberId}/inbox/${conversationId}`), {
        ...buildInboxEntry(conversation, lastMessage, side, otherSide),
        lastMessageAt,
      });
    }
  });
}
