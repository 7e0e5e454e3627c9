import { queryReplies, queryVotesFor } from '../../../models/queries';
import { buildQuery, countDocuments, getRef, runTransaction } from '../shared/database';

// Each recount first locks the document that holds the total, so the last one to commit has counted last.

export function recountVotes(tipId: string): Promise<void> {
  return runTransaction(async (transaction) => {
    const tip = await transaction.get(getRef(`tips/${tipId}`));
    if (!tip.exists) return;
    const votes = await countDocuments(buildQuery(queryVotesFor(tipId)));
    transaction.update(tip.ref, { votes });
  });
}

export function recountReplies(threadId: string): Promise<void> {
  return runTransaction(async (transaction) => {
    const thread = await transaction.get(getRef(`threads/${threadId}`));
    if (!thread.exists) return;
    const replies = buildQuery(queryReplies(threadId));
    const [replyCount, newest] = await Promise.all([countDocuments(replies), replies.limit(1).get()]);
    transaction.update(thread.ref, {
      replyCount,
      lastActivityAt: (newest.docs[0] ?? thread).get('createdAt'),
    });
  });
}
