import { getFirestore } from 'firebase-admin/firestore';

import { findPathsContaining } from '../support/activeMember';
import { callAs, events, getOutcome, resetBackend } from '../support/backend';
import { createChatClient } from '../support/chats';
import { readCollection, writeData } from '../support/database';
import { createMember, createProfile } from '../support/members';
import { createReply, createThread, createTip } from '../support/posts';
import { decideQueue, deliverReports } from '../support/reports';
import { requestMentor, setMentorOffer, startMentoring } from '../support/requests';
import { EMAIL, signIn } from '../support/signIn';

let member, friend;

function deleteAccount(caller, shouldErasePosts = false) {
  return callAs(caller, 'deleteAccount', { shouldErasePosts });
}

beforeEach(async () => {
  await resetBackend();
  [member, friend] = await Promise.all([signIn(EMAIL), createMember('Farid')]);
  await createProfile(member, 'Amara');
});

it('is checked by a scan that sees the id of a missing parent document', async () => {
  await writeData('users/missingParent/votes/tip', { tipId: 'tip' });
  expect(await findPathsContaining(['missingParent'])).toEqual(['users/missingParent/votes/tip']);
});

it('erases the text of posts on request', async () => {
  const post = { title: 'my story', body: 'my story' };
  const threadId = await createThread(member, post);
  await Promise.all([
    createTip(member, post),
    createReply(member, threadId, { body: post.body }),
    createReply(friend, threadId),
  ]);
  await events.deliver();
  await deleteAccount(member, true);
  expect(await findPathsContaining(['my story'])).toEqual([]);
});

it('drops a reported text when an editor decides', async () => {
  await deliverReports([friend.id], 'tip', await createTip(member, { body: 'reported words' }));
  await deleteAccount(member, true);
  await decideQueue('suspend');
  expect(await findPathsContaining(['reported words', member.id])).toEqual([]);
});

it('is open to a suspended member', async () => {
  await writeData(`accounts/${member.id}`, { status: 'suspended' });
  await deleteAccount(member);
  expect(await findPathsContaining([member.id])).toEqual([]);
});

it('takes no mentor request while it runs', async () => {
  await setMentorOffer(member);
  let outcome;
  jest.spyOn(getFirestore(), 'recursiveDelete').mockImplementationOnce(async (profileRef) => {
    outcome = await getOutcome(requestMentor(friend, member));
    await getFirestore().recursiveDelete(profileRef);
  });
  await deleteAccount(member);
  expect(outcome).toBe('mentor-unavailable');
});

it('ends the session', async () => {
  await deleteAccount(member);
  expect(await getOutcome(setMentorOffer(member))).toBe('sign-in-required');
});

it('gives the same address a new account with no profile', async () => {
  await deleteAccount(member);
  expect((await signIn(EMAIL)).id).not.toBe(member.id);
  expect(await readCollection('users')).toMatchObject([{ id: friend.id }]);
});

it('removes a conversation once both members are gone', async () => {
  await startMentoring(member, friend);
  const chat = createChatClient(friend, member);
  await chat.markRead(await chat.sendMessage('Hello'));
  await events.deliver();
  await deleteAccount(member);
  await deleteAccount(friend);
  await events.replayInReverse();
  expect(await findPathsContaining([chat.id])).toEqual([]);
});
