import { z } from 'zod';

import { emailSchema, phoneSchema } from './contact';
import { withErrorCode } from './errors';
import { interfaceLanguageSchema } from './languages';
import { idSchema } from './primitives';
import { normalizeTypedInput } from './text';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

export const contactSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('email'), address: emailSchema }),
  z.object({ kind: z.literal('phone'), address: phoneSchema }),
]);
export type Contact = z.infer<typeof contactSchema>;

export const signInCodeSchema = z
  .string()
  .max(40)
  .transform((input) => normalizeTypedInput(input).replace(/[\s.-]/g, ''))
  .refine((code) => /^\d+$/.test(code) && code.length === SIGN_IN_CODE_LENGTH, withErrorCode('invalid-code'));

export const codeRequestSchema = z.object({ contact: contactSchema, language: interfaceLanguageSchema });
export const codeProofSchema = z.object({ contact: contactSchema, code: signInCodeSchema });
export type CodeProof = z.infer<typeof codeProofSchema>;

/** `credential` is a WebAuthn response, which the WebAuthn library validates. */
export const passkeyProofSchema = z.object({
  challengeId: idSchema,
  credential: z.looseObject({ id: z.string().max(1400) }),
});
export type PasskeyProof = z.infer<typeof passkeyProofSchema>;
