import { toMentorFilterKey } from '../../../models/mentors';
import { events, getOutcome, getRefusal, resetBackend } from '../support/backend';
import { readCollection, readData, readField, writeData } from '../support/database';
import { blockMember, createAccount, createMembers } from '../support/members';
import { changeMentorRequest, MENTOR_OFFER, requestMentor, setMentorOffer } from '../support/requests';

let mentor, sender, stranger;

beforeEach(async () => {
  await resetBackend();
  [mentor, sender, stranger] = await createMembers('Mei', 'Amara', 'Sam');
  await setMentorOffer(mentor);
});

describe('the mentor list', () => {
  it('shows the offer, and nothing private, as soon as the opt-in returns', async () => {
    expect(await readData(`mentors/${mentor.id}`)).toEqual({
      ...MENTOR_OFFER,
      displayName: 'Mei',
      photoVersion: null,
      badges: expect.any(Array),
      filterKeys: expect.arrayContaining([
        toMentorFilterKey({ countryCode: 'CA', language: 'fr', topic: null }),
      ]),
      joinedAt: expect.anything(),
    });
  });

  it('drops a mentor who opts out', async () => {
    await setMentorOffer(mentor, null);
    expect(await readCollection('mentors')).toEqual([]);
  });

  it('omits a mentor for the length of a suspension', async () => {
    await writeData(`accounts/${mentor.id}`, { status: 'suspended' });
    await events.deliver();
    expect(await readCollection('mentors')).toEqual([]);

    await writeData(`accounts/${mentor.id}`, { status: 'active' });
    await events.deliver();
    expect(await readCollection('mentors')).toHaveLength(1);
  });

  it('refuses an account that has no profile yet', async () => {
    expect(await getOutcome(setMentorOffer(await createAccount()))).toBe('not-found');
  });
});

describe('a mentor request', () => {
  it.each([
    [500, null],
    [501, { code: 'invalid-input', field: 'message' }],
  ])('of %i characters gets the refusal %j', async (length, expected) => {
    expect(await getRefusal(requestMentor(sender, mentor, { message: 'a'.repeat(length) }))).toEqual(
      expected,
    );
  });

  it('cannot go to a member who is no mentor', async () => {
    expect(await getOutcome(requestMentor(sender, stranger))).toBe('mentor-unavailable');
  });

  it('cannot go to oneself', async () => {
    expect(await getOutcome(requestMentor(mentor, mentor))).toBe('mentor-unavailable');
  });

  it('does not reveal a block', async () => {
    await blockMember(mentor, sender);
    expect(await getOutcome(requestMentor(sender, mentor))).toBe('mentor-unavailable');
  });

  it.each([
    ['pending', 'already-requested'],
    ['accepted', 'already-requested'],
    ['declined', 'ok'],
    ['withdrawn', 'ok'],
  ])('that follows a %s one is %s', async (status, expected) => {
    await writeData(`mentorRequests/${await requestMentor(sender, mentor)}`, { status });
    expect(await getOutcome(requestMentor(sender, mentor))).toBe(expected);
    expect(await readCollection('mentorRequests')).toHaveLength(1);
  });

  it('is not reopened by a late retry', async () => {
    const id = await requestMentor(sender, mentor, { idempotencyKey: 'form1' });
    await changeMentorRequest(mentor, id, 'declined');
    await requestMentor(sender, mentor, { idempotencyKey: 'form1' });
    expect(await readCollection('mentorRequests')).toMatchObject([{ id, status: 'declined' }]);
  });
});

it.each([
  ['mentor', 'pending', 'accepted', 'ok', 'accepted'],
  ['mentor', 'pending', 'declined', 'ok', 'declined'],
  ['sender', 'pending', 'withdrawn', 'ok', 'withdrawn'],
  ['sender', 'pending', 'accepted', 'not-allowed', 'pending'],
  ['stranger', 'pending', 'accepted', 'not-allowed', 'pending'],
  ['mentor', 'withdrawn', 'accepted', 'status-changed', 'withdrawn'],
])('answers the %s who sets a %s request to %s with %s', async (role, from, to, outcome, storedStatus) => {
  const id = await requestMentor(sender, mentor);
  await writeData(`mentorRequests/${id}`, { status: from });
  expect(await getOutcome(changeMentorRequest({ mentor, sender, stranger }[role], id, to))).toBe(outcome);
  expect(await readField(`mentorRequests/${id}`, 'status')).toBe(storedStatus);
});
