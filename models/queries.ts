import { matchFields, queryByFields, type QuerySpec } from './querySpec';

// The emulator does not enforce indexes, so a test checks each export of this file against firestore.indexes.json.

export function queryTopTips(countryCode: string, topic?: string): QuerySpec {
  return { ...queryByFields('tips', { countryCode, status: 'visible', topic }), orderBy: ['votes', 'desc'] };
}

export function queryNewTips(countryCode: string, topic?: string): QuerySpec {
  return { ...queryTopTips(countryCode, topic), orderBy: ['createdAt', 'desc'] };
}

export function queryTipsByAuthor(authorId: string): QuerySpec {
  return { ...queryByFields('tips', { authorId, status: 'visible' }), orderBy: ['votes', 'asc'] };
}

export function queryThreads(countryCode: string): QuerySpec {
  return {
    ...queryByFields('threads', { countryCode, status: 'visible' }),
    orderBy: ['lastActivityAt', 'desc'],
  };
}

export function queryReplies(threadId: string): QuerySpec {
  return { ...queryByFields('replies', { threadId, status: 'visible' }), orderBy: ['createdAt', 'desc'] };
}

export function queryMentors(filterKey: string): QuerySpec {
  return {
    path: 'mentors',
    filters: [['filterKeys', 'array-contains', filterKey]],
    orderBy: ['joinedAt', 'desc'],
  };
}

export function querySentMentorRequests(fromId: string): QuerySpec {
  return { ...queryByFields('mentorRequests', { fromId }), orderBy: ['createdAt', 'desc'] };
}

export function queryReceivedMentorRequests(mentorId: string): QuerySpec {
  return { ...queryByFields('mentorRequests', { mentorId }), orderBy: ['createdAt', 'desc'] };
}

export function queryOpenJobs(countryCode: string, earliestClosingDate: string): QuerySpec {
  return {
    path: 'jobs',
    filters: [...matchFields({ countryCode, status: 'open' }), ['closesAt', '>=', earliestClosingDate]],
    orderBy: ['closesAt', 'asc'],
  };
}

export function queryOpenStays(countryCode: string): QuerySpec {
  return { ...queryByFields('stays', { countryCode, status: 'open' }), orderBy: ['createdAt', 'desc'] };
}

export function queryOwnJobs(ownerId: string): QuerySpec {
  return { ...queryByFields('jobs', { ownerId }), orderBy: ['createdAt', 'desc'] };
}

export function queryOwnStays(ownerId: string): QuerySpec {
  return { ...queryByFields('stays', { ownerId }), orderBy: ['createdAt', 'desc'] };
}

export function querySentApplications(applicantId: string, status?: string): QuerySpec {
  return { ...queryByFields('applications', { applicantId, status }), orderBy: ['createdAt', 'desc'] };
}

export function queryReceivedApplications(ownerId: string, status?: string): QuerySpec {
  return { ...queryByFields('applications', { ownerId, status }), orderBy: ['createdAt', 'desc'] };
}

export function querySentBookings(guestId: string, status?: string): QuerySpec {
  return { ...queryByFields('bookings', { guestId, status }), orderBy: ['createdAt', 'desc'] };
}

export function queryReceivedBookings(ownerId: string, status?: string): QuerySpec {
  return { ...queryByFields('bookings', { ownerId, status }), orderBy: ['createdAt', 'desc'] };
}

export function queryConfirmedBookingsEndingAfter(stayId: string, date: string): QuerySpec {
  return {
    path: 'bookings',
    filters: [...matchFields({ stayId, status: 'confirmed' }), ['checkOut', '>', date]],
    orderBy: ['checkOut', 'asc'],
  };
}

export function queryInbox(memberId: string, folder: string): QuerySpec {
  return { ...queryByFields(`users/${memberId}/inbox`, { folder }), orderBy: ['lastMessageAt', 'desc'] };
}

export function queryInboxAlerts(memberId: string): QuerySpec {
  return {
    ...queryByFields(`users/${memberId}/inbox`, { hasAlert: true }),
    orderBy: ['lastMessageAt', 'desc'],
  };
}

export function queryMessages(conversationId: string): QuerySpec {
  return { ...queryByFields(`conversations/${conversationId}/messages`), orderBy: ['sentAt', 'desc'] };
}

export function queryDeletedMessages(conversationId: string): QuerySpec {
  return {
    path: `conversations/${conversationId}/messages`,
    filters: [['deletedAt', '>', new Date(0)]],
    orderBy: ['deletedAt', 'desc'],
  };
}

export function queryQuotingMessages(conversationId: string): QuerySpec {
  return { path: `conversations/${conversationId}/messages`, filters: [['replyToId', '>', '']] };
}

export function queryUndeletedMessagesFrom(conversationId: string, senderId: string): QuerySpec {
  return {
    ...queryByFields(`conversations/${conversationId}/messages`, { senderId, deletedAt: null }),
    orderBy: ['sentAt', 'asc'],
  };
}

export function queryConversationsOf(memberId: string): QuerySpec {
  return { path: 'conversations', filters: [['memberIds', 'array-contains', memberId]] };
}

export function queryTiesOf(memberId: string): QuerySpec {
  return { path: 'ties', filters: [['memberIds', 'array-contains', memberId]] };
}

export function queryVotesFor(tipId: string): QuerySpec {
  return { ...queryByFields('votes', { tipId }), isGroup: true };
}

export function queryReportsOf(targetId: string): QuerySpec {
  return { ...queryByFields('reports', { targetId }), isGroup: true };
}

export function queryBlocksOf(blockedId: string): QuerySpec {
  return { ...queryByFields('blocks', { blockedId }), isGroup: true };
}

export function querySavesOf(itemId: string): QuerySpec {
  return { ...queryByFields('savedItems', { itemId }), isGroup: true };
}
