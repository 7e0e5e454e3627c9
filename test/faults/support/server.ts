import { randomUUID } from 'node:crypto';

import { deleteApp, getApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { setEmulatorEnvironment } from '../../../dev/stack/emulatorApi';
import { getConversationId } from '../../../functions/src/messaging/conversation';
import { getRef } from '../../../functions/src/shared/database';

import { waitUntil } from './waitUntil';

/** The functions emulator has one queue, so an event may wait behind hundreds of others. */
const TRIGGER_QUEUE_TIMEOUT_MS = 300_000;

export function connectAdmin() {
  setEmulatorEnvironment();
  initializeApp();
}

export async function disconnectAdmin() {
  await getFirestore().terminate();
  await deleteApp(getApp());
}

async function createMember(displayName) {
  const memberId = randomUUID();
  await getRef(`accounts/${memberId}`).set({ status: 'active', sessionKey: randomUUID() });
  await getRef(`users/${memberId}`).set({
    displayName,
    homeCountry: null,
    selectedCountry: 'CA',
    languages: [],
    photoVersion: null,
    createdAt: new Date(),
  });
  return memberId;
}

/** Ties two new members by an accepted mentor request, and waits for the triggers to open their chat. */
export async function createConversation() {
  const memberIds = await Promise.all(['Amina', 'Bohdan'].map(createMember));
  const [fromId, mentorId] = memberIds;
  const request = { fromId, mentorId, message: 'Hello', status: 'accepted', createdAt: new Date() };
  await getRef(`mentorRequests/${randomUUID()}`).set(request);
  const conversationId = getConversationId(memberIds);
  await waitUntil(() => readInboxEntry({ memberId: fromId, conversationId }), TRIGGER_QUEUE_TIMEOUT_MS);
  return { conversationId, memberIds };
}

/** A new conversation's events queue behind every earlier event. */
export async function drainTriggerQueue() {
  await createConversation();
}

export async function readInboxEntry({ memberId, conversationId }) {
  return (await getRef(`users/${memberId}/inbox/${conversationId}`).get()).data();
}

/** Returns the first version of the member's inbox entry that `isExpected` accepts. */
export async function waitForInboxEntry(address, isExpected) {
  let entry;
  await waitUntil(async () => {
    entry = await readInboxEntry(address);
    return isExpected(entry);
  });
  return entry;
}

function getMessagesRef(conversationId) {
  return getFirestore().collection(`conversations/${conversationId}/messages`);
}

/** Returns oldest first. */
export async function readStoredTexts({ conversationId }) {
  const { docs } = await getMessagesRef(conversationId).orderBy('sentAt').get();
  return docs.map((message) => message.get('text'));
}

export function waitForStoredText({ conversationId }, text) {
  return waitUntil(async () => !(await getMessagesRef(conversationId).where('text', '==', text).get()).empty);
}
