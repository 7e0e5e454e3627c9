import { getEarnedBadges } from '../../../models/badges';

const NO_ACTIVITY = { tipVoteCount: 0, replyCount: 0, hiddenPostCount: 0, isMentor: false };

it.each([
  [{ tipVoteCount: 9 }, []],
  [{ tipVoteCount: 10 }, ['helper']],
  [{ replyCount: 24 }, []],
  [{ replyCount: 25 }, ['trusted']],
  [{ replyCount: 25, hiddenPostCount: 1 }, []],
  [{ isMentor: true }, ['mentor']],
  [{ tipVoteCount: 10, replyCount: 25, isMentor: true }, ['helper', 'trusted', 'mentor']],
])('the activity %j earns %j', (activity, expected) => {
  expect(getEarnedBadges({ ...NO_ACTIVITY, ...activity })).toEqual(expected);
});
