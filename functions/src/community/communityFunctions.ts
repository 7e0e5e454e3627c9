import type { DocumentReference, DocumentSnapshot, Transaction } from 'firebase-admin/firestore';

import { replySchema, threadSchema } from '../../../models/community';
import { queryVotesFor } from '../../../models/queries';
import { queryByFields } from '../../../models/querySpec';
import { refreshBadges } from '../members/refreshBadges';
import { syncTie, type Tie } from '../messaging/ties';
import { deleteMatches } from '../shared/bulkWrites';
import { getRef, parseSnapshot, requireDocument, runTransaction } from '../shared/database';
import { createWriteTrigger, getLatestSnapshot } from '../shared/trigger';

import { recountReplies, recountVotes } from './counts';

async function readReplyTie(source: DocumentSnapshot, transaction: Transaction): Promise<Tie | null> {
  const reply = requireDocument(source, replySchema);
  const thread = parseSnapshot(await transaction.get(getRef(`threads/${reply.threadId}`)), threadSchema);
  if (!thread || reply.status !== 'visible') return null;
  return {
    memberIds: [reply.authorId, thread.authorId],
    reason: { kind: 'reply', title: thread.title, note: '' },
  };
}

/** Only marked replies count toward the "trusted" badge, so a member cannot earn it on their own thread. */
function markReplyToOtherMember(replyRef: DocumentReference): Promise<void> {
  return runTransaction(async (transaction) => {
    const reply = await transaction.get(replyRef);
    if (!reply.exists || reply.get('isToOtherMember')) return;
    const thread = await getRef(`threads/${reply.get('threadId')}`).get();
    if (thread.exists && thread.get('authorId') !== reply.get('authorId')) {
      transaction.update(replyRef, { isToOtherMember: true });
    }
  });
}

export const communityFunctions = {
  onVoteWritten: createWriteTrigger('users/{memberId}/votes/{tipId}', ({ tipId }) => recountVotes(tipId)),

  onTipWritten: createWriteTrigger('tips/{tipId}', async ({ tipId }, change) => {
    if (!change.after.exists) await deleteMatches(queryVotesFor(tipId));
    await refreshBadges(getLatestSnapshot(change).get('authorId'));
  }),

  onThreadWritten: createWriteTrigger('threads/{threadId}', async ({ threadId }, { before, after }) => {
    if (!after.exists) {
      // Hidden replies stay, because they still count against their authors' "trusted" badge.
      await deleteMatches(queryByFields('replies', { threadId, status: 'visible' }));
    }
    if (before.exists && before.get('status') !== after.get('status')) {
      await refreshBadges(before.get('authorId'));
    }
  }),

  onReplyWritten: createWriteTrigger('replies/{replyId}', async (_params, change) => {
    const reply = getLatestSnapshot(change);
    await syncTie(reply.ref, readReplyTie);
    await recountReplies(reply.get('threadId'));
    await markReplyToOtherMember(reply.ref);
    await refreshBadges(reply.get('authorId'));
  }),
};
