import type { DocumentData } from 'firebase-admin/firestore';

import type { ReportTarget } from '../../../models/reports';

interface TargetKind {
  collection: string;
  /** `null` when the document's id is the author's. */
  authorField: string | null;
  textFields: string[];
  /** Public content has a `status`, and is hidden by it. */
  isPublic: boolean;
  /** For a private request, the field that names the one member who may report it. */
  recipientField?: string;
  /** What an editor's "remove" writes to the document. */
  removedFields: DocumentData;
}

function describePublicKind(collection: string, authorField: string, textFields: string[]): TargetKind {
  return { collection, authorField, textFields, isPublic: true, removedFields: { status: 'hidden' } };
}

export const TARGET_KINDS: Record<ReportTarget['targetType'], TargetKind> = {
  tip: describePublicKind('tips', 'authorId', ['title', 'body']),
  thread: describePublicKind('threads', 'authorId', ['title', 'body']),
  reply: describePublicKind('replies', 'authorId', ['body']),
  job: describePublicKind('jobs', 'ownerId', ['title', 'employer', 'description']),
  stay: describePublicKind('stays', 'ownerId', ['title', 'rules']),
  message: {
    collection: 'messages',
    authorField: 'senderId',
    textFields: ['text'],
    isPublic: false,
    removedFields: { text: '', replyToId: null, guideId: null, thumbnail: null },
  },
  mentorRequest: {
    collection: 'mentorRequests',
    authorField: 'fromId',
    textFields: ['message'],
    isPublic: false,
    recipientField: 'mentorId',
    removedFields: { message: '', status: 'declined' },
  },
  application: {
    collection: 'applications',
    authorField: 'applicantId',
    textFields: ['note'],
    isPublic: false,
    recipientField: 'ownerId',
    removedFields: { note: '', status: 'declined' },
  },
  member: {
    collection: 'users',
    authorField: null,
    textFields: ['displayName'],
    isPublic: false,
    removedFields: { displayName: 'Member', photoVersion: null },
  },
};

export function getTargetPath({ targetType, targetId, conversationId }: ReportTarget): string {
  const parentPath = targetType === 'message' ? `conversations/${conversationId}/` : '';
  return `${parentPath}${TARGET_KINDS[targetType].collection}/${targetId}`;
}
