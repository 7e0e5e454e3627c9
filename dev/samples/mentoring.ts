import { getConversationId } from '../../functions/src/messaging/conversation';
import { getRef, hashParts } from '../../functions/src/shared/database';
import { MINUTE_MS } from '../../models/dates';
import type { MentorRequest } from '../../models/mentors';

export async function addMentorRequest(request: Omit<MentorRequest, 'id' | 'createdAt'>): Promise<void> {
  await getRef(`mentorRequests/${hashParts(request.fromId, request.mentorId)}`).set({
    ...request,
    createdAt: new Date(),
  });
}

export async function addMentorChat(newcomerId: string, mentorId: string): Promise<void> {
  const messages = [
    { senderId: mentorId, text: 'Hello' },
    { senderId: newcomerId, text: 'Thank you for accepting! Which should I do first, the bank or my SIN?' },
    {
      senderId: mentorId,
      text: 'I did the SIN first, then the bank on the same day. Take your permit to both.',
    },
  ];
  const path = `conversations/${getConversationId([newcomerId, mentorId])}`;
  for (const [index, message] of messages.entries()) {
    const sentAt = new Date(Date.now() - (messages.length - index) * 7 * MINUTE_MS);
    await getRef(`${path}/messages/sample-${index}`).set({
      ...message,
      sentAt,
      replyToId: null,
      guideId: null,
      thumbnail: null,
      deletedAt: null,
    });
  }
  // Both members have read everything but the last message.
  for (const memberId of [newcomerId, mentorId]) {
    await getRef(`${path}/states/${memberId}`).set({
      readThrough: { id: 'sample-1', sentAt: Date.now() - 10 * MINUTE_MS },
    });
  }
  await addMentorRequest({
    fromId: newcomerId,
    mentorId,
    status: 'accepted',
    message: 'I start a job in Toronto next month and would like help with my first week.',
  });
}
