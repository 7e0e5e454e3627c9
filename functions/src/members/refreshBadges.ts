import { AggregateField } from 'firebase-admin/firestore';

import { getEarnedBadges } from '../../../models/badges';
import { POST_COLLECTIONS } from '../../../models/community';
import { profileSchema } from '../../../models/member';
import { queryTipsByAuthor } from '../../../models/queries';
import { queryByFields } from '../../../models/querySpec';
import { buildQuery, countDocuments, getRef, parseSnapshot, runTransaction } from '../shared/database';

function countPosts(collection: string, fields: Record<string, unknown>): Promise<number> {
  return countDocuments(buildQuery(queryByFields(collection, fields)));
}

/** `authorId` is `null` for the posts of a deleted member. */
export async function refreshBadges(authorId: string | null): Promise<void> {
  if (!authorId) return;
  const profileRef = getRef(`users/${authorId}`);
  await runTransaction(async (transaction) => {
    const profile = parseSnapshot(await transaction.get(profileRef), profileSchema);
    if (!profile) return;

    const [votes, replyCount, ...hiddenCounts] = await Promise.all([
      buildQuery(queryTipsByAuthor(authorId))
        .aggregate({ total: AggregateField.sum('votes') })
        .get(),
      countPosts('replies', { authorId, status: 'visible', isToOtherMember: true }),
      ...POST_COLLECTIONS.map((collection) => countPosts(collection, { authorId, status: 'hidden' })),
    ]);
    const earnedKinds = getEarnedBadges({
      tipVoteCount: votes.data().total,
      replyCount,
      hiddenPostCount: hiddenCounts.reduce((sum, count) => sum + count, 0),
      isMentor: profile.isMentor,
    });
    if (earnedKinds.join() === profile.badges.map(({ kind }) => kind).join()) return;

    const badges = earnedKinds.map((kind) => ({
      kind,
      awardedAt: new Date(profile.badges.find((badge) => badge.kind === kind)?.awardedAt ?? Date.now()),
    }));
    transaction.update(profileRef, { badges });
  });
}
