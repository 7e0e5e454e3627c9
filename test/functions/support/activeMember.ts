import { getAuth } from 'firebase-admin/auth';

import { events } from './backend';
import { createChatClient } from './chats';
import { dumpDatabase, SERVER_TIME, writeData } from './database';
import { blockMember, createMembers, createProfile } from './members';
import { addVote, createReply, createThread, createTip } from './posts';
import { addReport } from './reports';
import { applyToJob, changeBooking, createJob, createStay, requestBooking, startMentoring } from './requests';
import { addContact, EMAIL, PHONE, signIn } from './signIn';

const NAME = 'Zawadi';
const PHOTO = '/9j/personal-photo';
const PRIVATE_TEXT = 'private words';
export const POST_TEXT = 'public words';
export const REPORTED_TEXT = 'reported words';

function saveItem(member, itemType, itemId, title) {
  const item = { itemType, itemId, title, countryCode: 'CA', savedAt: SERVER_TIME };
  return writeData(`users/${member.id}/savedItems/${itemType}_${itemId}`, item);
}

async function signUp() {
  const member = await signIn(EMAIL);
  await Promise.all([
    getAuth().createUser({ uid: member.id }),
    addContact(member, PHONE),
    createProfile(member, NAME),
    writeData('signInMethods/passkey', { kind: 'passkey', address: null, memberId: member.id }),
    writeData(`memberPhotos/${member.id}`, { image: PHOTO }),
    writeData(`users/${member.id}/moves/CA`, { movers: ['startingOver'] }),
    writeData(`users/${member.id}/journeyItems/own`, { countryCode: 'CA', title: PRIVATE_TEXT }),
    saveItem(member, 'guide', 'CA-bank', 'Open an account'),
  ]);
  return member;
}

async function addListings(member, friend) {
  const title = `Ask for ${NAME}`;
  const jobId = await createJob(member, { title });
  const stayId = await createStay(member, { title, photos: ['front'], thumbnail: PHOTO });
  await writeData(`stays/${stayId}/photos/front`, { image: PHOTO, thumbnail: PHOTO });
  await saveItem(friend, 'stay', stayId, title);
  await applyToJob(friend, jobId);
  await changeBooking(member, await requestBooking(friend, stayId), 'confirmed');
  await applyToJob(member, await createJob(friend), { note: PRIVATE_TEXT, phone: PHONE.address });
  await requestBooking(member, await createStay(friend));
}

async function addPosts(member, friend) {
  const post = { title: POST_TEXT, body: POST_TEXT };
  await addVote(friend.id, await createTip(member, post));
  await addVote(member.id, await createTip(friend));
  await createReply(friend, await createThread(member, post));
  const threadId = await createThread(friend);
  await createReply(member, threadId, { body: POST_TEXT });
  await addReport(member.id, 'thread', threadId);
}

async function addMessages(member, friend) {
  const chat = createChatClient(member, friend);
  const photoId = await chat.sendMessage(REPORTED_TEXT, { thumbnail: PHOTO });
  await writeData(`${chat.path}/photos/${photoId}`, { senderId: member.id, image: PHOTO });
  await addReport(friend.id, 'message', photoId, chat.id);
  await chat.markRead(
    await createChatClient(friend, member).sendMessage('My answer', { replyToId: photoId }),
  );
  await chat.sendMessage(PRIVATE_TEXT);
  await writeData(`${chat.path}/typing/${member.id}`, { typedAt: SERVER_TIME });
}

/** Creates a member who has used every feature, mostly with `friend`. */
export async function createActiveMember() {
  const member = await signUp();
  const [friend, mentor] = await createMembers('Farid', 'Mei');
  await Promise.all([addListings(member, friend), addPosts(member, friend)]);
  await startMentoring(member, mentor, { message: PRIVATE_TEXT });
  await startMentoring(friend, member);
  await events.deliver();
  await addMessages(member, friend);
  await Promise.all([
    blockMember(member, mentor),
    blockMember(mentor, member),
    addReport(mentor.id, 'member', member.id),
  ]);
  await events.deliver();
  return { member, friend };
}

/** Returns the paths of the documents that hold any of `texts` in their path, field names or values. */
export async function findPathsContaining(texts) {
  const documents = [...(await dumpDatabase())];
  return documents
    .filter((document) => texts.some((text) => JSON.stringify(document).includes(text)))
    .map(([path]) => path);
}

export function findTraces(member) {
  return findPathsContaining([member.id, NAME, EMAIL.address, PHONE.address, PHOTO, PRIVATE_TEXT]);
}
