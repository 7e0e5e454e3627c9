import { type DocumentReference, getFirestore } from 'firebase-admin/firestore';

import { queryQuotingMessages } from '../../../models/queries';
import { queryByFields } from '../../../models/querySpec';
import { conversationSchema } from '../messaging/conversation';
import { deleteMatches, updateMatches } from '../shared/bulkWrites';
import { getRef, parseSnapshot, runTransaction } from '../shared/database';

/** Leaves the other member a read-only chat that holds only their own messages. */
export async function leaveConversation(conversationRef: DocumentReference, memberId: string): Promise<void> {
  const { path, id: conversationId } = conversationRef;
  await deleteMatches(queryByFields(`${path}/messages`, { senderId: memberId }));
  await deleteMatches(queryByFields(`${path}/photos`, { senderId: memberId }));
  await updateMatches(queryQuotingMessages(conversationId), { replyToId: null });
  await getFirestore()
    .batch()
    .delete(getRef(`${path}/states/${memberId}`))
    .delete(getRef(`${path}/typing/${memberId}`))
    .commit();

  // The id leaves memberIds last, because a resumed deletion finds the conversation by it.
  await runTransaction(async (transaction) => {
    const conversation = parseSnapshot(await transaction.get(conversationRef), conversationSchema);
    const remaining = conversation?.participants.find(({ id }) => id !== memberId);
    if (!conversation || !remaining) {
      transaction.delete(conversationRef);
      return;
    }
    const entry = await transaction.get(getRef(`users/${remaining.id}/inbox/${conversationId}`));
    const closedFields = { isOpen: false, reason: { kind: conversation.reason.kind, title: '', note: '' } };
    transaction.update(conversationRef, {
      ...closedFields,
      memberIds: [remaining.id],
      participants: [remaining],
      unread: { [remaining.id]: 0 },
    });
    if (!entry.exists) return;
    transaction.update(entry.ref, {
      ...closedFields,
      otherMember: null,
      otherReadThrough: null,
      lastMessage: null,
      unreadCount: 0,
      hasAlert: false,
    });
  });
}
