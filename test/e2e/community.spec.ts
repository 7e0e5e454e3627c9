import { expect, test } from './support/fixtures';
import {
  createMember,
  createMentor,
  createThread,
  createTip,
  firestore,
  makeUnique,
} from './support/records';

test('a member adds, edits and deletes a tip', async ({ openAsMember }) => {
  const title = makeUnique('Tip');
  const member = await openAsMember(await createMember(), '/tips');
  await member.tapButton('Add a tip');
  await member.fillFields({ Title: title, 'Your tip': 'First text' });
  await member.tapButton('Post');
  const card = member.findAll('tip-card', title);
  await member.tapButton('More options', card);
  await member.tapDialogButton('Edit');
  await member.fillFields({ 'Your tip': '<b>Second</b> text' });
  await member.tapButton('Save');
  await expect(card).toContainText('<b>Second</b> text');

  await member.tapButton('More options', card);
  await member.tapDialogButton('Delete');
  await expect(member.findText('Delete this post?')).toBeVisible();
  await member.tapDialogButton('Delete');
  await expect(card).toHaveCount(0);
});

test('a tip posted with the server unreachable keeps its text, and Retry makes one tip', async ({
  openAsMember,
}) => {
  const title = makeUnique('Tip');
  const member = await openAsMember(await createMember(), '/tip-form');
  await member.restartWithoutBackend();
  await member.fillFields({ Title: title, 'Your tip': 'Kept text' });
  await member.tapButton('Post');
  await expect(member.findRole('button', 'Retry')).toBeVisible();
  await expect(member.findField('Your tip')).toHaveValue('Kept text');

  await member.restoreBackend();
  await member.fillFields({ 'Your tip': 'Kept text, improved' });
  await member.tapButton('Retry');
  await expect(member.findAll('tip-card', title)).toContainText('Kept text, improved');
  expect((await firestore.collection('tips').where('title', '==', title).get()).size).toBe(1);
});

test('a vote is counted, and can be taken back', async ({ openAsMember }) => {
  const tip = await createTip(await createMember());
  const readVoteCount = async () => (await firestore.doc(`tips/${tip.id}`).get()).get('votes');
  const member = await openAsMember(await createMember(), '/tips?order=new');
  const voteButton = member.findAll('tip-card', tip.title).getByRole('checkbox');
  await voteButton.click();
  await expect(voteButton).toContainText('Helpful · 1');
  await expect.poll(readVoteCount).toBe(1);
  await voteButton.click();
  await expect(voteButton).toContainText('Helpful · 0');
  await expect.poll(readVoteCount).toBe(0);
});

test('three reports hide a tip until an editor restores it', async ({ openAsMember, openAsGuest }) => {
  const tip = await createTip(await createMember());
  const readStatus = async () => (await firestore.doc(`tips/${tip.id}`).get()).get('status');
  for (let reportCount = 0; reportCount < 3; reportCount += 1) {
    const reporter = await openAsMember(await createMember(), '/tips?order=new');
    await reporter.tapButton('More options', reporter.findAll('tip-card', tip.title));
    await reporter.tapDialogButton('Report');
    await reporter.tapDialogButton('Scam or fraud');
  }
  await expect.poll(readStatus).toBe('hidden');

  const [entry] = (
    await firestore.collection('moderationQueue').where('targetPath', '==', `tips/${tip.id}`).get()
  ).docs;
  await entry.ref.update({ decision: 'restore' });
  await expect.poll(readStatus).toBe('visible');
  const guest = await openAsGuest();
  await guest.page.goto('/tips?order=new');
  await expect(guest.findAll('tip-card', tip.title)).toBeVisible();
});

test('a new thread shows in Community, and then counts its reply', async ({ openAsMember }) => {
  const title = makeUnique('Thread');
  const member = await openAsMember(await createMember(), '/community');
  await member.tapButton('New thread');
  await member.fillFields({ Title: title, 'Your question or story': 'Where do I start?' });
  await member.tapButton('Post');
  await member.findAll('thread-card', title).click();
  await member.fillFields({ 'Your reply': 'Found it.' });
  await member.tapButton('Reply');
  await expect(member.findAll('reply-card')).toContainText('Found it.');
  const threads = firestore.collection('threads').where('title', '==', title);
  await expect.poll(async () => (await threads.get()).docs[0].get('replyCount')).toBe(1);
  await member.tapButton('Back');
  await expect(member.findAll('thread-card', title)).toContainText('1 reply');
});

test("blocking hides a person's posts until they are unblocked", async ({ openAsMember }) => {
  const thread = await createThread(await createMember());
  const member = await openAsMember(await createMember(), `/threads/${thread.id}`);
  await member.tapButton('More options');
  await member.tapDialogButton('Block this person');
  await member.tapDialogButton('Block');
  await expect(member.findText('No longer available')).toBeVisible();
  await member.page.goto('/blocked');
  await member.tapButton('Unblock');
  await member.page.goto('/community');
  await expect(member.findAll('thread-card', thread.title)).toBeVisible();
});

test('a member who opts in as a mentor gets the badge', async ({ openAsMember }) => {
  const member = await openAsMember(await createMember({ languages: ['en'] }), '/profile');
  await member.tapButton('Be a mentor');
  await member.findRole('checkbox', 'Housing').click();
  await member.tapButton('Become a mentor');
  await expect(member.findText('Mentor')).toBeVisible();
});

test('"Ask a mentor" on a guide lists the mentors for its topic', async ({ openAsMember }) => {
  const [bankingMentor, healthMentor] = [
    await createMentor(),
    await createMentor({ mentorExpertise: ['health'] }),
  ];
  await expect.poll(async () => (await firestore.doc(`mentors/${healthMentor.id}`).get()).exists).toBe(true);
  const member = await openAsMember(await createMember(), '/guides/CA/CA-bank-account');
  await member.tapButton(/^Ask a mentor/);
  await expect(member.findAll('mentor-card', bankingMentor.name)).toBeVisible();
  await expect(member.findAll('mentor-card', healthMentor.name)).toHaveCount(0);
});

test("accepting a mentor request opens the chat with the request's text", async ({ openAsMember }) => {
  const mentorAccount = await createMentor();
  const newcomer = await openAsMember(await createMember(), '/mentors');
  await newcomer.tapButton('Request', newcomer.findAll('mentor-card', mentorAccount.name));
  await newcomer.fillFields({ 'What would you like help with?': 'Which bank should I pick?' });
  await newcomer.tapButton('Send request');
  await expect(newcomer.findAll('mentor-card', mentorAccount.name)).toContainText('Request sent');

  const mentor = await openAsMember(mentorAccount, '/inbox');
  await mentor.tapButton('Mentor requests waiting: 1');
  await mentor.tapButton('Accept');
  await expect(mentor.findField('Type a message')).toBeVisible();
  await expect(mentor.findText('Which bank should I pick?')).toBeVisible();
});
