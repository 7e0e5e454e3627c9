import { randomUUID } from 'node:crypto';

import { callAs } from './backend';
import { addData, readCollection, SERVER_TIME } from './database';

export const MENTOR_OFFER = { languages: ['en', 'fr'], expertise: ['housing'], countries: ['CA'] };

function buildListing(owner) {
  return {
    ownerId: owner.id,
    countryCode: 'CA',
    city: 'Vancouver',
    timeZone: 'America/Vancouver',
    status: 'open',
    createdAt: SERVER_TIME,
  };
}

export function createJob(owner, fields = {}) {
  const job = { title: 'Baker', employer: 'Corner Bakery', type: 'full', description: 'Early shifts.' };
  return addData('jobs', { ...buildListing(owner), ...job, closesAt: '2099-06-01', ...fields });
}

export function createStay(owner, fields = {}) {
  const stay = { title: 'Garden room', nightlyPrice: '45.10', currency: 'CAD', capacity: 2, rules: '' };
  return addData('stays', { ...buildListing(owner), ...stay, photos: [], thumbnail: null, ...fields });
}

/** The callables return nothing, so the stored request is looked up by its fields. */
async function findId(collection, fields) {
  const isMatch = (document) => Object.entries(fields).every(([name, value]) => document[name] === value);
  return (await readCollection(collection)).find(isMatch).id;
}

export async function applyToJob(applicant, jobId, fields = {}) {
  const input = { jobId, note: 'I bake.', phone: '+14165550123', idempotencyKey: randomUUID(), ...fields };
  await callAs(applicant, 'applyToJob', input);
  return findId('applications', { jobId, applicantId: applicant.id });
}

export async function requestBooking(guest, stayId, fields = {}) {
  const input = { stayId, checkIn: '2099-06-01', checkOut: '2099-06-05', guests: 1, ...fields };
  await callAs(guest, 'requestBooking', input);
  return findId('bookings', { ...input, guestId: guest.id });
}

export function setMentorOffer(member, offer = MENTOR_OFFER) {
  return callAs(member, 'setMentorOffer', { offer });
}

export async function requestMentor(member, mentor, fields = {}) {
  const input = { mentorId: mentor.id, message: 'Can you help?', idempotencyKey: randomUUID(), ...fields };
  await callAs(member, 'requestMentor', input);
  return findId('mentorRequests', { fromId: member.id, mentorId: mentor.id });
}

export function changeApplication(member, id, status) {
  return callAs(member, 'changeApplication', { id, status });
}

export function changeBooking(member, id, status) {
  return callAs(member, 'changeBooking', { id, status });
}

export function changeMentorRequest(member, id, status) {
  return callAs(member, 'changeMentorRequest', { id, status });
}

export async function startMentoring(member, mentor, fields = {}) {
  await setMentorOffer(mentor);
  const requestId = await requestMentor(member, mentor, fields);
  await changeMentorRequest(mentor, requestId, 'accepted');
  return requestId;
}
