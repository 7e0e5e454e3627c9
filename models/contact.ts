import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';

import { withErrorCode } from './errors';
import { normalizeTypedInput } from './text';

export const emailSchema = z
  .string()
  .max(254)
  .transform((input) => normalizeTypedInput(input).toLowerCase())
  .refine((email) => z.regexes.html5Email.test(email) && /@.+\./.test(email), withErrorCode('invalid-email'));

/** Outputs E.164. A number with no country code is refused, because a newcomer's could be from either country. */
export const phoneSchema = z
  .string()
  .max(40)
  .transform((input, context) => {
    const text = normalizeTypedInput(input).replace(/^\(?(00|\+)/, '+');
    const phoneNumber = parsePhoneNumberFromString(text, { extract: false });
    // isValid() would also refuse number ranges that are newer than the library's metadata.
    if (phoneNumber?.isPossible() && !phoneNumber.ext) return String(phoneNumber.number);
    context.addIssue({ code: 'custom', ...withErrorCode('invalid-phone') });
    return z.NEVER;
  });
