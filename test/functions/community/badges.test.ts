import { events, resetBackend } from '../support/backend';
import { runConcurrently } from '../support/concurrency';
import { deleteData, readData, readField, writeData } from '../support/database';
import { DELIVERY_MODES } from '../support/deliveryModes';
import { createMembers } from '../support/members';
import { createReply, createThread, createTip } from '../support/posts';
import { setMentorOffer } from '../support/requests';

let member, otherMember;

async function deliverAndReadBadges() {
  await events.deliver();
  return readField(`memberCards/${member.id}`, 'badges');
}

beforeEach(async () => {
  await resetBackend();
  [member, otherMember] = await createMembers("N'Diaye", 'Bao');
});

it('publishes a card that holds only the name, photo version and badges', async () => {
  await events.deliver();
  expect(await readData(`memberCards/${member.id}`)).toEqual({
    displayName: "N'Diaye",
    photoVersion: null,
    badges: [],
  });
});

it.each(DELIVERY_MODES)('gives the same badges when events arrive $mode', async ({ runWrites }) => {
  const tipId = await createTip(member, { votes: 9 });
  await runWrites([
    () => setMentorOffer(member),
    () => writeData(`tips/${tipId}`, { votes: 10 }),
    () => setMentorOffer(member, null),
  ]);
  expect(await deliverAndReadBadges()).toEqual(['helper']);
});

it('gives the mentor badge with the mentor flag', async () => {
  await setMentorOffer(member);
  expect(await deliverAndReadBadges()).toEqual(['mentor']);
});

it('keeps the date of a badge when another is awarded', async () => {
  await setMentorOffer(member);
  await events.deliver();
  const [mentorBadge] = await readField(`users/${member.id}`, 'badges');
  await createTip(member, { votes: 10 });
  await events.deliver();
  expect(await readField(`users/${member.id}`, 'badges')).toMatchObject([{ kind: 'helper' }, mentorBadge]);
});

it.each([
  [{ votes: 3 }, []],
  [{ votes: 4 }, ['helper']],
  [{ votes: 4, status: 'hidden' }, []],
])('for a tip with 6 votes and one with %j, gives %j', async (fields, expected) => {
  await createTip(member, { votes: 6 });
  await createTip(member, fields);
  expect(await deliverAndReadBadges()).toEqual(expected);
});

describe("after 24 replies on another member's thread", () => {
  let threadId;

  beforeEach(async () => {
    threadId = await createThread(otherMember);
    await events.deliver();
    // These replies are stored as their trigger leaves them, so their events can be skipped.
    await runConcurrently(23, () => createReply(member, threadId, { isToOtherMember: true }));
    await events.collect();
    await createReply(member, threadId);
  });

  it('gives no badge yet', async () => {
    expect(await deliverAndReadBadges()).toEqual([]);
  });

  it('gives the trusted badge at the 25th', async () => {
    await createReply(member, threadId);
    expect(await deliverAndReadBadges()).toEqual(['trusted']);
  });

  it("does not count a reply on the member's own thread", async () => {
    await createReply(member, await createThread(member));
    expect(await deliverAndReadBadges()).toEqual([]);
  });

  describe.each([
    ['tips', (fields) => createTip(member, fields)],
    ['threads', (fields) => createThread(member, fields)],
    ['replies', (fields) => createReply(member, threadId, fields)],
  ])('and a 25th, a post in %s', (collection, createPost) => {
    beforeEach(() => createReply(member, threadId));

    it('takes the badge away when it is hidden', async () => {
      const postId = await createPost({});
      await events.deliver();
      await writeData(`${collection}/${postId}`, { status: 'hidden' });
      expect(await deliverAndReadBadges()).toEqual([]);
    });

    it('stops counting as hidden when an editor deletes it', async () => {
      const postId = await createPost({ status: 'hidden' });
      await events.deliver();
      await deleteData(`${collection}/${postId}`);
      expect(await deliverAndReadBadges()).toEqual(['trusted']);
    });
  });
});
