import { callAs, getOutcome, getRefusal, GUEST, resetBackend, setClock } from '../support/backend';
import { retryWhileBusy, runConcurrently, runSequentially } from '../support/concurrency';
import { readCollection } from '../support/database';
import { EMAIL, getWrongCode, PHONE, requestCode, signIn } from '../support/signIn';

function submitCode(code, contact = EMAIL) {
  return getOutcome(callAs(GUEST, 'signInWithCode', { contact, code }));
}

beforeEach(async () => {
  await resetBackend();
  setClock('2099-01-01T10:00Z');
});

describe('a code', () => {
  let code;

  beforeEach(async () => {
    code = await requestCode(EMAIL);
  });

  it('works once', async () => {
    expect(await runSequentially(2, () => submitCode(code))).toEqual(['ok', 'expired-code']);
  });

  it('works once when it is submitted concurrently', async () => {
    const outcomes = await runConcurrently(3, () => submitCode(code));
    expect(outcomes.filter((outcome) => outcome === 'ok')).toHaveLength(1);
  });

  it.each([
    ['10:09:59', 'ok'],
    ['10:10:00', 'expired-code'],
  ])('sent at 10:00 and submitted at %s is %s', async (time, expected) => {
    setClock(`2099-01-01T${time}Z`);
    expect(await submitCode(code)).toBe(expected);
  });

  it('is refused at the code field when it is wrong', async () => {
    const call = callAs(GUEST, 'signInWithCode', { contact: EMAIL, code: getWrongCode(code) });
    expect(await getRefusal(call)).toEqual({ code: 'wrong-code', field: 'code' });
  });

  it.each([
    [4, 'ok'],
    [5, 'too-many-attempts'],
  ])('after %i wrong attempts is %s', async (attemptCount, expected) => {
    await runSequentially(attemptCount, () => submitCode(getWrongCode(code)));
    expect(await submitCode(code)).toBe(expected);
  });

  it('is compared with only 5 of 12 concurrent attempts', async () => {
    const outcomes = await runConcurrently(12, () => retryWhileBusy(() => submitCode(getWrongCode(code))));
    expect(outcomes.filter((outcome) => outcome === 'wrong-code')).toHaveLength(5);
    expect(await submitCode(code)).toBe('too-many-attempts');
  });

  it('is replaced by the next one', async () => {
    const nextCode = await requestCode(EMAIL);
    expect(await readCollection('signInCodes')).toHaveLength(1);
    expect(await submitCode(nextCode)).toBe('ok');
  });

  it('does not work for another address', async () => {
    expect(await submitCode(code, PHONE)).toBe('expired-code');
  });

  it('can be typed in Arabic-Indic digits', async () => {
    expect(await submitCode(code.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]))).toBe('ok');
  });
});

describe('the account', () => {
  it('is created at the first sign-in, with the session key of the token', async () => {
    const { id, auth } = await signIn(EMAIL);
    expect(await readCollection('accounts')).toMatchObject([
      { id, status: 'active', sessionKey: auth.token.sessionKey },
    ]);
  });

  it.each([
    [' Amara@Example.ORG ', EMAIL],
    ['0049 (30) 1234-5678', PHONE],
  ])('is the same for "%s" as for its normal form', async (address, contact) => {
    const member = await signIn(contact);
    expect((await signIn({ ...contact, address })).id).toBe(member.id);
  });

  it('is kept when a signed-in member confirms their own address', async () => {
    const member = await signIn(EMAIL);
    expect((await signIn(EMAIL, member)).id).toBe(member.id);
  });

  it("is not switched when a signed-in member confirms another member's address", async () => {
    const member = await signIn(EMAIL);
    await signIn(PHONE);
    expect(await getOutcome(signIn(PHONE, member))).toBe('wrong-account');
  });

  it('is not created when a signed-in member confirms an unknown address', async () => {
    const member = await signIn(EMAIL);
    expect(await getOutcome(signIn(PHONE, member))).toBe('wrong-account');
    expect(await readCollection('accounts')).toHaveLength(1);
  });
});
