import { randomUUID } from 'node:crypto';

import { getAuth } from 'firebase-admin/auth';
import { FieldValue, getFirestore } from 'firebase-admin/firestore';

import type { SessionToken } from '../../../models/calls';
import { AppError } from '../../../models/errors';
import { accountSchema } from '../../../models/member';
import type { Contact } from '../../../models/signIn';
import { finishDeletion } from '../deletion/finishDeletion';
import { readDocument, runTransaction } from '../shared/database';

import { getMethodRef } from './methods';

/** The key is a claim of this token alone. As a claim of the Auth user, every other session would inherit it. */
export async function createSessionToken(memberId: string): Promise<SessionToken> {
  const account = await readDocument(`accounts/${memberId}`, accountSchema);
  if (!account || account.status === 'deleting') throw new AppError('not-found');
  return { token: await getAuth().createCustomToken(memberId, { sessionKey: account.sessionKey }) };
}

export async function findMemberId({ kind, address }: Contact): Promise<string | undefined> {
  return (await getMethodRef(kind, address).get()).get('memberId');
}

export async function findOrCreateMemberId(contact: Contact): Promise<string> {
  // An interrupted deletion must not let the address back into the old account.
  const previousMemberId = await findMemberId(contact);
  if (previousMemberId) await finishDeletion(previousMemberId);

  const methodRef = getMethodRef(contact.kind, contact.address);
  return runTransaction(async (transaction) => {
    const method = await transaction.get(methodRef);
    if (method.exists) return method.get('memberId');
    const accountRef = getFirestore().collection('accounts').doc();
    const createdAt = FieldValue.serverTimestamp();
    transaction.create(accountRef, { status: 'active', sessionKey: randomUUID(), createdAt });
    transaction.create(methodRef, { ...contact, memberId: accountRef.id, createdAt });
    return accountRef.id;
  });
}
