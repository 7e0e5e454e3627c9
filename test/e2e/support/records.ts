import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { addMember } from '../../../dev/samples/members';
import { addMentorRequest } from '../../../dev/samples/mentoring';
import { setEmulatorEnvironment } from '../../../dev/stack/emulatorApi';
import { getConversationId } from '../../../functions/src/messaging/conversation';
import { addToDate, getToday } from '../../../models/dates';
import type { Profile } from '../../../models/member';

setEmulatorEnvironment();
export const firestore = getFirestore(initializeApp());

export const NEXT_YEAR = new Date().getFullYear() + 1;

export interface Member {
  id: string;
  email: string;
  name: string;
}

/** The tests share a database, so each names its own records. */
export function makeUnique(prefix: string): string {
  return `${prefix}-${randomUUID().slice(0, 6)}`;
}

export function createEmail(): string {
  return `${makeUnique('member')}@example.org`;
}

export async function createMember(profile: Partial<Profile> = {}): Promise<Member> {
  const email = createEmail();
  const name = profile.displayName ?? makeUnique('Sam');
  return { id: await addMember(email, { ...profile, displayName: name }), email, name };
}

export function createMentor(profile: Partial<Profile> = {}): Promise<Member> {
  return createMember({
    isMentor: true,
    languages: ['en'],
    mentorExpertise: ['banking'],
    mentorCountries: ['CA'],
    ...profile,
  });
}

async function createRecord<T extends object>(collection: string, fields: T) {
  const record = { countryCode: 'CA', title: makeUnique(collection), createdAt: new Date(), ...fields };
  return { ...record, id: (await firestore.collection(collection).add(record)).id };
}

export const JOB_FIELDS = {
  city: 'Toronto',
  timeZone: 'America/Toronto',
  status: 'open',
  employer: 'Test Bakery',
  type: 'full',
  description: 'Bake bread.',
  closesAt: addToDate(getToday(), 1, 'months'),
};

export const STAY_FIELDS = {
  city: 'Toronto',
  timeZone: 'America/Toronto',
  status: 'open',
  nightlyPrice: '45',
  currency: 'CAD',
  capacity: 2,
  rules: 'No smoking.',
  photos: [],
  thumbnail: null,
};

const MESSAGE_FIELDS = { replyToId: null, guideId: null, thumbnail: null, deletedAt: null };

export function createJob(owner: Member, fields = {}) {
  return createRecord('jobs', { ...JOB_FIELDS, ownerId: owner.id, ...fields });
}

export function createStay(owner: Member, fields = {}) {
  return createRecord('stays', { ...STAY_FIELDS, ownerId: owner.id, ...fields });
}

export function createTip(author: Member, fields = {}) {
  return createRecord('tips', {
    authorId: author.id,
    topic: 'banking',
    body: 'Ask about fees.',
    votes: 0,
    status: 'visible',
    ...fields,
  });
}

export function createThread(author: Member) {
  return createRecord('threads', {
    authorId: author.id,
    body: 'Any advice?',
    replyCount: 0,
    status: 'visible',
    lastActivityAt: new Date(),
  });
}

/** Two members with an accepted mentor request, and the path of their chat. */
export async function createChat() {
  const [newcomer, mentor] = await Promise.all([createMember(), createMentor()]);
  await addMentorRequest({
    fromId: newcomer.id,
    mentorId: mentor.id,
    status: 'accepted',
    message: 'Can you help?',
  });
  const id = getConversationId([newcomer.id, mentor.id]);
  await expect
    .poll(async () => (await firestore.doc(`users/${mentor.id}/inbox/${id}`).get()).exists)
    .toBe(true);
  return { newcomer, mentor, id, path: `/chats/${id}` };
}

/** Writes `count` documents with the ids `<idPrefix>-<index>`. */
export async function writeDocuments(
  collectionPath: string,
  idPrefix: string,
  count: number,
  build: (index: number) => object,
) {
  for (let start = 0; start < count; start += 500) {
    const batch = firestore.batch();
    for (let index = start; index < Math.min(start + 500, count); index += 1) {
      batch.set(firestore.doc(`${collectionPath}/${idPrefix}-${index}`), build(index));
    }
    await batch.commit();
  }
}

export function createMessages(conversationId: string, sender: Member, count: number) {
  const firstSentAt = Date.now() - count * 1000;
  return writeDocuments(`conversations/${conversationId}/messages`, 'message', count, (index) => ({
    ...MESSAGE_FIELDS,
    senderId: sender.id,
    text: `Message number ${index + 1}`,
    sentAt: new Date(firstSentAt + index * 1000),
  }));
}
