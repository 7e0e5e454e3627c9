import { randomUUID } from 'node:crypto';

import { addData, deleteData, SERVER_TIME, writeData } from './database';

/** Returns a caller with the ID token that Auth issues for a custom token carrying `claims`. */
export function buildCaller(uid, claims) {
  const token = { auth_time: Date.now() / 1000, firebase: { sign_in_provider: 'custom' }, ...claims };
  return { id: uid, auth: { uid, token } };
}

export async function createAccount() {
  const sessionKey = randomUUID();
  const uid = await addData('accounts', { status: 'active', sessionKey, createdAt: SERVER_TIME });
  return buildCaller(uid, { sessionKey });
}

export function createProfile(member, displayName) {
  return writeData(`users/${member.id}`, {
    displayName,
    homeCountry: 'NG',
    selectedCountry: 'CA',
    languages: ['en'],
    photoVersion: null,
    createdAt: SERVER_TIME,
    acceptedRulesAt: SERVER_TIME,
  });
}

export async function createMember(displayName) {
  const member = await createAccount();
  await createProfile(member, displayName);
  return member;
}

export function createMembers(...displayNames) {
  return Promise.all(displayNames.map(createMember));
}

export function blockMember(blocker, blocked) {
  return writeData(`users/${blocker.id}/blocks/${blocked.id}`, { blockedId: blocked.id });
}

export function unblockMember(blocker, blocked) {
  return deleteData(`users/${blocker.id}/blocks/${blocked.id}`);
}
