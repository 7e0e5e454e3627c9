import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createActiveMember, findTraces } from '../support/activeMember';
import { callAs, events, functions, getOutcome, resetBackend } from '../support/backend';
import { EMAIL, signIn } from '../support/signIn';

jest.mock('firebase-functions/logger');

let member;

function deleteAccount() {
  return callAs(member, 'deleteAccount', { shouldErasePosts: false });
}

/** Starts a deletion that fails at its first call of `methodName`. */
async function interruptDeletion(service, methodName) {
  jest.spyOn(service, methodName).mockRejectedValueOnce(new Error('connection lost'));
  expect(await getOutcome(deleteAccount())).toBe('unknown');
}

beforeEach(async () => {
  await resetBackend();
  ({ member } = await createActiveMember());
});

it("resumes on the member's retry after a failure among the listings", async () => {
  await interruptDeletion(getFirestore(), 'recursiveDelete');
  await deleteAccount();
  expect(await findTraces(member)).toEqual([]);
});

it('resumes on the schedule after a failure among the conversations and late events', async () => {
  await interruptDeletion(getFirestore(), 'runTransaction');
  await events.replayInReverse();
  await functions.resumeDeletions.run();
  expect(await findTraces(member)).toEqual([]);
});

it('reaches Auth last, and resumes on the schedule after a failure there', async () => {
  await interruptDeletion(getAuth(), 'deleteUsers');
  expect(await findTraces(member)).toEqual([`accounts/${member.id}`]);

  await functions.resumeDeletions.run();
  await expect(getAuth().getUser(member.id)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});

it('resumes when the address signs in again, and opens a new account', async () => {
  await interruptDeletion(getFirestore(), 'runTransaction');
  expect((await signIn(EMAIL)).id).not.toBe(member.id);
  // The one match is the e-mail address, as the new account's sign-in method.
  expect(await findTraces(member)).toEqual([expect.stringMatching(/^signInMethods\//)]);
});
