import { z } from 'zod';

import { timestampSchema } from './primitives';

export const MAX_MESSAGE_LENGTH = 2000;
export const MESSAGE_PAGE_SIZE = 30;
export const INBOX_PAGE_SIZE = 20;
export const INBOX_FOLDERS = ['chats', 'requests', 'archived'] as const;
export type InboxFolder = (typeof INBOX_FOLDERS)[number];

/** Two messages can share a `sentAt`, so a position also names the id. */
const messagePositionSchema = z.object({ id: z.string(), sentAt: timestampSchema });
export type MessagePosition = z.infer<typeof messagePositionSchema>;

export const messageSchema = messagePositionSchema.extend({
  senderId: z.string(),
  text: z.string(),
  // A quote and a guide are referred to by id, so that a sender cannot forge their text.
  replyToId: z.string().nullable().default(null),
  guideId: z.string().nullable().default(null),
  /** The full photo is the conversation's photo document with the message's id. */
  thumbnail: z.string().nullable().default(null),
  deletedAt: timestampSchema.nullable().default(null),
});
export type Message = z.infer<typeof messageSchema>;

export type DeliveryStatus = 'pending' | 'failed' | 'sent' | 'read';
export type DisplayedMessage = Message & { status: DeliveryStatus; outboxSequence?: number };

const messageKindSchema = z.enum(['text', 'photo', 'guide', 'deleted']);
export type MessageKind = z.infer<typeof messageKindSchema>;

export const tieReasonSchema = z.object({
  kind: z.enum(['mentor', 'application', 'booking', 'reply']),
  /** The job, stay or thread title. */
  title: z.string(),
  /** The text of a mentor request. */
  note: z.string(),
});
export type TieReason = z.infer<typeof tieReasonSchema>;

export const participantSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  photoVersion: z.string().nullable(),
});

/** A member's own settings for one conversation. */
export const chatStateSchema = z.object({
  readThrough: messagePositionSchema.nullable().default(null),
  /** The conversation's `lastMessageAt` when it was archived. A later message brings it back. */
  archivedThrough: z.number().nullable().default(null),
  isMuted: z.boolean().default(false),
  isAccepted: z.boolean().default(false),
});
export type ChatState = z.infer<typeof chatStateSchema>;

/** One member's server-written view of a conversation. It has the conversation's id. */
export const inboxEntrySchema = z.object({
  id: z.string(),
  /** `null` once the other member has deleted their account. */
  otherMember: participantSchema.nullable(),
  reason: tieReasonSchema,
  isOpen: z.boolean(),
  /** `null` keeps a community tie out of the inbox until somebody writes. */
  folder: z.enum(INBOX_FOLDERS).nullable(),
  isMuted: z.boolean(),
  unreadCount: z.int(),
  /** Whether `unreadCount` counts toward the tab's badge. */
  hasAlert: z.boolean(),
  lastMessage: z
    .object({
      id: z.string(),
      isOwn: z.boolean(),
      kind: messageKindSchema,
      text: z.string(),
    })
    .nullable(),
  lastMessageAt: timestampSchema,
  readThrough: messagePositionSchema.nullable(),
  otherReadThrough: messagePositionSchema.nullable(),
});
export type InboxEntry = z.infer<typeof inboxEntrySchema>;

export function getMessageKind(message: Message): MessageKind {
  if (message.deletedAt !== null) return 'deleted';
  if (message.thumbnail !== null) return 'photo';
  return message.guideId === null ? 'text' : 'guide';
}

/** Matches Firestore's order: by `sentAt`, then by the bytes of the id. */
export function comparePositions(a: MessagePosition, b: MessagePosition): number {
  if (a.sentAt !== b.sentAt) return a.sentAt - b.sentAt;
  if (a.id === b.id) return 0;
  return a.id < b.id ? -1 : 1;
}

export function isReadThrough(message: MessagePosition, marker: MessagePosition | null): boolean {
  return marker !== null && comparePositions(message, marker) <= 0;
}
