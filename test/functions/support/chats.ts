import { getConversationId } from '../../../functions/src/messaging/conversation';
import { inboxEntrySchema } from '../../../models/messaging';

import { addData, readData, readField, SERVER_TIME, writeData } from './database';

const EMPTY_CONTENT = { text: '', replyToId: null, guideId: null, thumbnail: null };

/** Makes the reads and writes that the app of `member` makes in the conversation with `otherMember`. */
export function createChatClient(member, otherMember) {
  const id = getConversationId([member.id, otherMember.id]);
  const path = `conversations/${id}`;
  const writeState = (state) => writeData(`${path}/states/${member.id}`, state);

  return {
    id,
    path,
    writeState,
    sendMessage(text, fields = {}) {
      const message = { senderId: member.id, text, sentAt: SERVER_TIME, deletedAt: null, ...fields };
      return addData(`${path}/messages`, { ...EMPTY_CONTENT, ...message });
    },
    deleteMessage(messageId) {
      return writeData(`${path}/messages/${messageId}`, { ...EMPTY_CONTENT, deletedAt: SERVER_TIME });
    },
    async markRead(messageId) {
      const sentAt = await readField(`${path}/messages/${messageId}`, 'sentAt');
      await writeState({ readThrough: { id: messageId, sentAt: sentAt.toMillis() } });
    },
    async readEntry() {
      return inboxEntrySchema.parse({ id, ...(await readData(`users/${member.id}/inbox/${id}`)) });
    },
  };
}
