import { z } from 'zod';

import type { MessageHistory } from '../../models/messageHistory';
import {
  type ChatState,
  MESSAGE_PAGE_SIZE,
  type MessagePosition,
  messageSchema,
} from '../../models/messaging';
import type { PickedPhoto } from '../../models/photos';
import { timestampSchema } from '../../models/primitives';
import { queryMessages } from '../../models/queries';
import type { DocumentWrite } from '../../models/writes';

import { type Observer, type Unsubscribe, watchDocument, watchDocuments } from './firebase/listeners';
import { fetchPage } from './firebase/reads';
import { createId, saveWrites } from './firebase/writes';

export interface OutgoingMessage {
  conversationId: string;
  senderId: string;
  text: string;
  replyToId?: string;
  guideId?: string;
  photo?: PickedPhoto;
}

export interface ChatAddress {
  conversationId: string;
  memberId: string;
}

/** Returns the batch for the outbox. */
export function buildMessageWrites(message: OutgoingMessage): DocumentWrite[] {
  const { conversationId, senderId, text, replyToId = null, guideId = null, photo } = message;
  const id = createId();
  const writes: DocumentWrite[] = [
    {
      operation: 'create',
      path: `conversations/${conversationId}/messages/${id}`,
      data: { senderId, text, replyToId, guideId, thumbnail: photo?.thumbnail ?? null, deletedAt: null },
      timestampFields: ['sentAt'],
    },
  ];
  if (photo) {
    const path = `conversations/${conversationId}/photos/${id}`;
    writes.push({ operation: 'set', path, data: { senderId, image: photo.image } });
  }
  return writes;
}

export async function deleteMessage(
  conversationId: string,
  messageId: string,
  hasPhoto: boolean,
): Promise<void> {
  const writes: DocumentWrite[] = [
    {
      operation: 'merge',
      path: `conversations/${conversationId}/messages/${messageId}`,
      data: { text: '', replyToId: null, guideId: null, thumbnail: null },
      timestampFields: ['deletedAt'],
    },
  ];
  if (hasPhoto)
    writes.push({ operation: 'delete', path: `conversations/${conversationId}/photos/${messageId}` });
  await saveWrites(writes);
}

export function watchNewestMessages(conversationId: string, observer: Observer<MessageHistory>): Unsubscribe {
  return watchDocuments(
    queryMessages(conversationId),
    messageSchema,
    { ...observer, onValue: ({ items, isFull }) => observer.onValue({ messages: items, hasOlder: isFull }) },
    // An unconfirmed message has no server time yet. The outbox shows it meanwhile.
    { maxCount: MESSAGE_PAGE_SIZE, omitsPendingWrites: true },
  );
}

export async function fetchMessagesBefore(
  conversationId: string,
  position: MessagePosition,
): Promise<MessageHistory> {
  const cursor = { id: position.id, value: { millis: position.sentAt } };
  const page = await fetchPage(queryMessages(conversationId), messageSchema, cursor, MESSAGE_PAGE_SIZE);
  return { messages: page.items, hasOlder: page.nextCursor !== null };
}

export async function updateChatState(
  { conversationId, memberId }: ChatAddress,
  data: Partial<ChatState>,
): Promise<void> {
  await saveWrites([
    { operation: 'merge', path: `conversations/${conversationId}/states/${memberId}`, data },
  ]);
}

/** A typing mark is only a hint, so a failed write is ignored. */
export function sendTypingMark({ conversationId, memberId }: ChatAddress): void {
  const path = `conversations/${conversationId}/typing/${memberId}`;
  saveWrites([{ operation: 'set', path, timestampFields: ['typedAt'] }]).catch(() => undefined);
}

/** Reports each change of the member's typing mark, and not its age, so that no clocks are compared. */
export function watchTypingMarks({ conversationId, memberId }: ChatAddress, onMark: () => void): Unsubscribe {
  let lastTypedAt: number | undefined;
  return watchDocument(
    `conversations/${conversationId}/typing/${memberId}`,
    z.object({ typedAt: timestampSchema }),
    {
      onValue(mark) {
        if (mark && lastTypedAt !== undefined && mark.typedAt !== lastTypedAt) onMark();
        lastTypedAt = mark?.typedAt ?? 0;
      },
      onError: () => undefined,
    },
  );
}
