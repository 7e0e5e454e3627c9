import * as logger from 'firebase-functions/logger';

import { callAs, getOutcome, getRefusal, GUEST, providers, resetBackend, setClock } from '../support/backend';
import { runSequentially } from '../support/concurrency';
import { readCollection } from '../support/database';
import { exhaustRateLimits } from '../support/rateLimits';
import { EMAIL, PHONE, requestCode, signIn } from '../support/signIn';

jest.mock('firebase-functions/logger');

const OTHER_EMAIL = { kind: 'email', address: 'stranger@example.org' };

function sendCodeTo(contact, caller = GUEST, language = 'en') {
  return callAs(caller, 'requestSignInCode', { contact, language });
}

beforeEach(async () => {
  await resetBackend();
  setClock('2099-01-01T10:00Z');
});

it('mails the code in the requested language', async () => {
  await sendCodeTo(EMAIL, GUEST, 'de');
  expect(providers.mailer.sendMail).toHaveBeenCalledWith({
    to: EMAIL.address,
    subject: 'Ihr Firstfoot-Code',
    text: expect.stringMatching(/\d{6}.*10 Minuten/),
  });
});

it('texts the code to the number in E.164 form', async () => {
  await sendCodeTo({ kind: 'phone', address: '0049 (30) 1234-5678' });
  expect(providers.sms.sendSms).toHaveBeenCalledWith({
    to: '+493012345678',
    text: expect.stringMatching(/\d{6}/),
  });
});

it('does not send a fixed code', async () => {
  expect(new Set(await runSequentially(3, () => requestCode(EMAIL))).size).toBeGreaterThan(1);
});

it('stores a salted hash in place of the code and the address', async () => {
  await sendCodeTo(EMAIL);
  expect(await readCollection('signInCodes')).toEqual([
    {
      id: expect.stringMatching(/^[0-9a-f]{40}$/),
      codeHash: expect.stringMatching(/^[0-9a-f]{64}$/),
      salt: expect.stringMatching(/^[0-9a-f-]{36}$/),
      attemptCount: 0,
      expiresAt: expect.anything(),
    },
  ]);
});

it("gives the same answer for a member's address and an unknown one", async () => {
  await signIn(EMAIL);
  expect(await sendCodeTo(OTHER_EMAIL)).toEqual(await sendCodeTo(EMAIL));
});

it.each([
  [{ kind: 'email', address: 'amara@' }, 'invalid-email'],
  [{ kind: 'phone', address: '030 12345678' }, 'invalid-phone'],
])('refuses %j at the address field', async (contact, code) => {
  expect(await getRefusal(sendCodeTo(contact))).toEqual({ code, field: 'address' });
});

it('sends one address 5 codes in 10 minutes, whoever asks', async () => {
  const outcomes = await runSequentially(6, (index) =>
    getOutcome(sendCodeTo(EMAIL, { ipAddress: `203.0.113.${index}` })),
  );
  expect(outcomes.indexOf('rate-limited')).toBe(5);
  expect(providers.mailer.sendMail).toHaveBeenCalledTimes(5);
});

it('sends one address 20 codes in a day', async () => {
  const outcomes = await runSequentially(21, (hour) => {
    setClock(Date.UTC(2099, 0, 1, hour));
    return getOutcome(sendCodeTo(EMAIL));
  });
  expect(outcomes.indexOf('rate-limited')).toBe(20);
});

it.each([
  [{ kind: 'phone', address: '+14165550123' }, 'rate-limited'],
  [OTHER_EMAIL, 'ok'],
])('at the daily ceiling for texts, answers a new caller for %j with %s', async (contact, expected) => {
  await sendCodeTo(PHONE);
  await exhaustRateLimits();
  expect(await getOutcome(sendCodeTo(contact, { ipAddress: '203.0.113.2' }))).toBe(expected);
});

describe('when the mail server refuses the message', () => {
  beforeEach(() => {
    providers.mailer.sendMail.mockRejectedValue(new Error(`550 no mailbox ${EMAIL.address}`));
  });

  it('reports the failure at the address field', async () => {
    expect(await getRefusal(sendCodeTo(EMAIL))).toEqual({ code: 'delivery-failed', field: 'address' });
  });

  it('logs the cause without the address', async () => {
    await getOutcome(sendCodeTo(EMAIL));
    expect(logger.error.mock.calls).toEqual([
      ['Sending a code by email failed', 'Error: 550 no mailbox <address>'],
    ]);
  });
});
