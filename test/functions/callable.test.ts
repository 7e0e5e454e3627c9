import { getFirestore, GrpcStatus } from 'firebase-admin/firestore';

import { createFunctions } from '../../functions/src/createFunctions';
import { createProviders } from '../../functions/src/providers/createProviders';

import {
  buildRequest,
  callAs,
  getOutcome,
  getRefusal,
  GUEST,
  resetBackend,
  setClock,
} from './support/backend';
import { runSequentially } from './support/concurrency';
import { deleteData, writeData } from './support/database';
import { buildCaller, createMember } from './support/members';
import { exhaustRateLimits } from './support/rateLimits';
import { MENTOR_OFFER, requestMentor, setMentorOffer } from './support/requests';
import { EMAIL, PHONE } from './support/signIn';

jest.mock('firebase-functions/logger');

let member;

beforeEach(async () => {
  await resetBackend();
  setClock('2099-01-01T10:00Z');
  member = await createMember('Amara');
});

describe('the session check', () => {
  it.each([
    'addContactMethod',
    'startPasskeyRegistration',
    'addPasskeyMethod',
    'removeSignInMethod',
    'deleteAccount',
    'setMentorOffer',
    'requestMentor',
    'changeMentorRequest',
    'applyToJob',
    'changeApplication',
    'requestBooking',
    'changeBooking',
  ])('refuses %s with no session', async (name) => {
    expect(await getOutcome(callAs(GUEST, name))).toBe('sign-in-required');
  });

  it.each([
    ['made straight through Auth', { firebase: { sign_in_provider: 'password' } }],
    ['with no session key', { sessionKey: undefined }],
    ['with a stale session key', { sessionKey: 'replaced' }],
  ])('refuses a token %s', async (_name, claims) => {
    const caller = buildCaller(member.id, { ...member.auth.token, ...claims });
    expect(await getOutcome(setMentorOffer(caller))).toBe('sign-in-required');
  });

  it('refuses a token whose account is gone', async () => {
    await deleteData(`accounts/${member.id}`);
    expect(await getOutcome(setMentorOffer(member))).toBe('sign-in-required');
  });

  it.each(['suspended', 'deleting'])('refuses an account whose status is %s', async (status) => {
    await writeData(`accounts/${member.id}`, { status });
    expect(await getOutcome(setMentorOffer(member))).toBe('account-suspended');
  });
});

describe('coded errors', () => {
  it('names the invalid field', async () => {
    const refusal = await getRefusal(setMentorOffer(member, { ...MENTOR_OFFER, expertise: [] }));
    expect(refusal).toEqual({ code: 'invalid-input', field: 'expertise' });
  });

  it('names the list, not the index, of an invalid list item', async () => {
    const refusal = await getRefusal(setMentorOffer(member, { ...MENTOR_OFFER, countries: ['Canada'] }));
    expect(refusal).toEqual({ code: 'invalid-input', field: 'countries' });
  });

  it('reports a lock timeout as busy', async () => {
    jest.spyOn(getFirestore(), 'runTransaction').mockRejectedValue({ code: GrpcStatus.ABORTED });
    expect(await getOutcome(setMentorOffer(member))).toBe('busy');
  });

  it('keeps the text of an unexpected error from the caller', async () => {
    jest.spyOn(getFirestore(), 'runTransaction').mockRejectedValue(new Error('internal detail'));
    await expect(setMentorOffer(member)).rejects.toMatchObject({ code: 'internal', message: 'unknown' });
  });
});

describe('the hourly limit', () => {
  const getOptionsFrom = (ipAddress) => getOutcome(callAs({ ipAddress }, 'getSignInOptions'));

  it('refuses the first call past the limit', async () => {
    const outcomes = await runSequentially(21, () => getOutcome(requestMentor(member, { id: 'nobody' })));
    expect(outcomes.indexOf('rate-limited')).toBe(20);
  });

  it('counts each member separately', async () => {
    await setMentorOffer(member);
    await exhaustRateLimits();
    expect(await getOutcome(setMentorOffer(await createMember('Bao')))).toBe('ok');
  });

  it('starts again in the next hour', async () => {
    await setMentorOffer(member);
    await exhaustRateLimits();
    setClock('2099-01-01T11:00Z');
    expect(await getOutcome(setMentorOffer(member))).toBe('ok');
  });

  it.each([
    ['203.0.113.1', 'rate-limited'],
    ['203.0.113.9, 203.0.113.1', 'rate-limited'],
    ['203.0.113.2', 'ok'],
  ])('counts a guest by the last forwarded address: %s is %s', async (forwardedFor, expected) => {
    await getOptionsFrom('203.0.113.1');
    await exhaustRateLimits();
    expect(await getOptionsFrom(forwardedFor)).toBe(expected);
  });
});

describe('with no outside service configured', () => {
  const unconfigured = createFunctions(createProviders({}));

  it('offers no sign-in method', async () => {
    const options = await unconfigured.getSignInOptions.run(buildRequest(GUEST));
    expect(options).toEqual({ email: false, phone: false, passkey: false });
  });

  it.each([
    ['requestSignInCode', { contact: EMAIL, language: 'en' }],
    ['requestSignInCode', { contact: PHONE, language: 'en' }],
    ['startPasskeySignIn', null],
    ['startPasskeyRegistration', null],
    ['listTranslationLanguages', null],
    ['translateText', { sourceText: 'Hello', sourceLang: 'en', targetLang: 'es' }],
  ])('answers %s(%j) with not-available', async (name, input) => {
    expect(await getOutcome(unconfigured[name].run(buildRequest(member, input)))).toBe('not-available');
  });
});
