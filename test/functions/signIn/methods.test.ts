import { callAs, getOutcome, GUEST, resetBackend, setClock } from '../support/backend';
import { readCollection } from '../support/database';
import { createProfile } from '../support/members';
import { setMentorOffer } from '../support/requests';
import { addContact, EMAIL, getWrongCode, PHONE, redeemToken, requestCode, signIn } from '../support/signIn';

let member;

async function removeContact(caller, contact) {
  const method = (await readCollection('signInMethods')).find(({ address }) => address === contact.address);
  return callAs(caller, 'removeSignInMethod', { methodId: method.id });
}

beforeEach(async () => {
  await resetBackend();
  setClock('2099-01-01T10:00Z');
  member = await signIn(EMAIL);
  await createProfile(member, 'Amara');
});

it.each([
  ['addContactMethod', { contact: PHONE, code: '123456' }],
  ['startPasskeyRegistration', null],
  ['addPasskeyMethod', { challengeId: 'challenge', credential: { id: 'credential' } }],
  ['removeSignInMethod', { methodId: 'method' }],
])('refuses %s more than 10 minutes after sign-in', async (name, input) => {
  setClock('2099-01-01T10:10:01Z');
  expect(await getOutcome(callAs(member, name, input))).toBe('recent-sign-in-required');
});

describe('adding an address', () => {
  it('lets it sign in to the same account', async () => {
    await addContact(member, PHONE);
    expect((await signIn(PHONE)).id).toBe(member.id);
  });

  it('needs the code that was sent to it', async () => {
    const code = getWrongCode(await requestCode(PHONE));
    expect(await getOutcome(callAs(member, 'addContactMethod', { contact: PHONE, code }))).toBe('wrong-code');
  });

  it('is refused when another member has it', async () => {
    await signIn(PHONE);
    expect(await getOutcome(addContact(member, PHONE))).toBe('method-in-use');
  });

  it('makes no second copy of one that the member has', async () => {
    await addContact(member, EMAIL);
    expect(await readCollection('signInMethods')).toHaveLength(1);
  });
});

describe('removing a method', () => {
  it('is refused for the last one', async () => {
    expect(await getOutcome(removeContact(member, EMAIL))).toBe('last-method');
  });

  it('leaves one when both are removed concurrently', async () => {
    await addContact(member, PHONE);
    await Promise.all([EMAIL, PHONE].map((contact) => getOutcome(removeContact(member, contact))));
    expect(await readCollection('signInMethods')).toHaveLength(1);
  });

  it("is refused for another member's", async () => {
    await signIn(PHONE);
    expect(await getOutcome(removeContact(member, PHONE))).toBe('not-found');
  });

  it('ends the other sessions', async () => {
    await addContact(member, PHONE);
    const otherSession = await signIn(PHONE);
    await removeContact(member, PHONE);
    expect(await getOutcome(setMentorOffer(otherSession))).toBe('sign-in-required');
  });

  it('gives the caller a new session', async () => {
    await addContact(member, PHONE);
    const newSession = redeemToken(await removeContact(member, PHONE));
    expect(await getOutcome(setMentorOffer(newSession))).toBe('ok');
  });

  it("gives the number's next holder a separate account", async () => {
    await addContact(member, PHONE);
    await removeContact(member, PHONE);
    expect((await signIn(PHONE)).id).not.toBe(member.id);
  });
});

describe('a passkey challenge', () => {
  it('asks for a discoverable, user-verified credential on the configured domain', async () => {
    expect((await callAs(member, 'startPasskeyRegistration')).options).toMatchObject({
      rp: { id: 'firstfoot.test' },
      authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
    });
  });

  it.each([
    ['startPasskeyRegistration', 'addPasskeyMethod'],
    ['startPasskeySignIn', 'signInWithPasskey'],
  ])('from %s is used up by an invalid credential', async (startName, finishName) => {
    const { challengeId } = await callAs(member, startName);
    const proof = { challengeId, credential: { id: 'unknown' } };
    expect(await getOutcome(callAs(member, finishName, proof))).toBe('passkey-failed');
    expect(await readCollection('passkeyChallenges')).toEqual([]);
  });

  it('must have been issued by the server', async () => {
    const proof = { challengeId: 'unknown', credential: { id: 'unknown' } };
    expect(await getOutcome(callAs(GUEST, 'signInWithPasskey', proof))).toBe('passkey-failed');
  });
});
