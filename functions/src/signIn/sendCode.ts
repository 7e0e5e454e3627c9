import * as logger from 'firebase-functions/logger';

import type { CallInput } from '../../../models/calls';
import { DAY_MS, MINUTE_MS } from '../../../models/dates';
import { AppError } from '../../../models/errors';
import { requireProvider } from '../providers/requireProvider';
import type { Mailer, Providers } from '../providers/types';
import { enforceRateLimit } from '../shared/rateLimit';

import { composeCodeMessage } from './codeMessages';
import { issueCode } from './codes';

// Texts cost money, so their ceiling is the lower one.
const DAILY_CEILINGS = { email: 50_000, phone: 2000 };

function getSender({ mailer, sms }: Providers, kind: 'email' | 'phone'): Mailer['sendMail'] | null {
  if (kind === 'email') return mailer && ((message) => mailer.sendMail(message));
  return sms && (({ to, text }) => sms.sendSms({ to, text }));
}

/** Never looks the address up, so the answer and its timing are the same for members and strangers. */
export async function sendCode(
  providers: Providers,
  { contact, language }: CallInput<'requestSignInCode'>,
): Promise<void> {
  const sendMessage = requireProvider(getSender(providers, contact.kind));
  await enforceRateLimit(`codes:${contact.address}`, { maxCount: 5, windowMs: 10 * MINUTE_MS });
  await enforceRateLimit(`codes:${contact.address}`, { maxCount: 20, windowMs: DAY_MS });
  await enforceRateLimit(`codes:${contact.kind}`, {
    maxCount: DAILY_CEILINGS[contact.kind],
    windowMs: DAY_MS,
  });

  const code = await issueCode(contact);
  try {
    await sendMessage({ to: contact.address, ...composeCodeMessage(code, language) });
  } catch (error) {
    logger.error(
      `Sending a code by ${contact.kind} failed`,
      String(error).replaceAll(contact.address, '<address>'),
    );
    throw new AppError('delivery-failed', 'address');
  }
}
