import { callAs, GUEST, providers } from './backend';
import { buildCaller } from './members';

export const EMAIL = { kind: 'email', address: 'amara@example.org' };
export const PHONE = { kind: 'phone', address: '+493012345678' };

/** Returns the code from the message that the mailer or the SMS sender was given. */
export async function requestCode(contact) {
  await callAs(GUEST, 'requestSignInCode', { contact, language: 'en' });
  const send = contact.kind === 'email' ? providers.mailer.sendMail : providers.sms.sendSms;
  return /\d{6}/.exec(send.mock.lastCall[0].text)[0];
}

export function getWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

export function redeemToken({ token }) {
  const { uid, claims } = JSON.parse(Buffer.from(token.split('.')[1], 'base64url').toString());
  return buildCaller(uid, claims);
}

export async function signIn(contact, caller = GUEST) {
  return redeemToken(await callAs(caller, 'signInWithCode', { contact, code: await requestCode(contact) }));
}

export async function addContact(member, contact) {
  return callAs(member, 'addContactMethod', { contact, code: await requestCode(contact) });
}
