import { randomInt, randomUUID, scryptSync } from 'node:crypto';

import type { DocumentReference } from 'firebase-admin/firestore';
import { z } from 'zod';

import { MINUTE_MS } from '../../../models/dates';
import { AppError, type ErrorCode } from '../../../models/errors';
import { timestampSchema } from '../../../models/primitives';
import {
  type CodeProof,
  type Contact,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '../../../models/signIn';
import { getRef, hashParts, parseSnapshot, runTransaction } from '../shared/database';

const MAX_ATTEMPT_COUNT = 5;

const storedCodeSchema = z.object({
  codeHash: z.string(),
  salt: z.string(),
  attemptCount: z.int(),
  expiresAt: timestampSchema,
});

function getCodeRef({ kind, address }: Contact): DocumentReference {
  return getRef(`signInCodes/${hashParts(kind, address)}`);
}

/** A slow hash, because a fast one of six digits is reversed well within the code's lifetime. */
function hashCode(code: string, salt: string): string {
  return scryptSync(code, salt, 32).toString('hex');
}

/** Replaces any earlier code for `contact`. */
export async function issueCode(contact: Contact): Promise<string> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const salt = randomUUID();
  await getCodeRef(contact).set({
    codeHash: hashCode(code, salt),
    salt,
    attemptCount: 0,
    expiresAt: new Date(Date.now() + SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS),
  });
  return code;
}

export async function consumeCode({ contact, code }: CodeProof): Promise<void> {
  const codeRef = getCodeRef(contact);
  // The refusal is returned, not thrown, because a throw would roll back the attempt count.
  const refusal = await runTransaction(async (transaction): Promise<ErrorCode | null> => {
    const stored = parseSnapshot(await transaction.get(codeRef), storedCodeSchema);
    if (!stored || stored.expiresAt <= Date.now()) return 'expired-code';
    if (stored.attemptCount >= MAX_ATTEMPT_COUNT) return 'too-many-attempts';
    if (hashCode(code, stored.salt) !== stored.codeHash) {
      transaction.update(codeRef, { attemptCount: stored.attemptCount + 1 });
      return 'wrong-code';
    }
    transaction.delete(codeRef);
    return null;
  });
  if (refusal) throw new AppError(refusal, 'code');
}
