import type { BadgeKind } from './member';

const HELPER_VOTE_COUNT = 10;
const TRUSTED_REPLY_COUNT = 25;

interface MemberActivity {
  tipVoteCount: number;
  /** Replies on other members' threads. */
  replyCount: number;
  hiddenPostCount: number;
  isMentor: boolean;
}

export function getEarnedBadges(activity: MemberActivity): BadgeKind[] {
  const badges: BadgeKind[] = [];
  if (activity.tipVoteCount >= HELPER_VOTE_COUNT) badges.push('helper');
  if (activity.replyCount >= TRUSTED_REPLY_COUNT && activity.hiddenPostCount === 0) badges.push('trusted');
  if (activity.isMentor) badges.push('mentor');
  return badges;
}
