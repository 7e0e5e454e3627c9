import { randomUUID } from 'node:crypto';

import { type DocumentData, type DocumentReference, FieldValue } from 'firebase-admin/firestore';

import { AppError } from '../../../models/errors';
import type { SignInMethod } from '../../../models/member';
import { queryByFields } from '../../../models/querySpec';
import { buildQuery, getRef, hashParts, runTransaction } from '../shared/database';

/** `identifier` is an address, or a passkey's credential id. */
export function getMethodRef(kind: SignInMethod['kind'], identifier: string): DocumentReference {
  return getRef(`signInMethods/${hashParts(kind, identifier)}`);
}

export function addMethod(
  memberId: string,
  methodRef: DocumentReference,
  fields: DocumentData,
): Promise<void> {
  return runTransaction(async (transaction) => {
    const existing = await transaction.get(methodRef);
    if (existing.exists && existing.get('memberId') !== memberId) throw new AppError('method-in-use');
    transaction.set(methodRef, { ...fields, memberId, createdAt: FieldValue.serverTimestamp() });
  });
}

/** Also replaces the session key, because whoever holds the removed number may already be signed in. */
export function removeMethod(memberId: string, methodId: string): Promise<void> {
  return runTransaction(async (transaction) => {
    const methods = await transaction.get(buildQuery(queryByFields('signInMethods', { memberId })));
    const method = methods.docs.find(({ id }) => id === methodId);
    if (!method) throw new AppError('not-found');
    if (methods.size === 1) throw new AppError('last-method');
    transaction.delete(method.ref);
    transaction.update(getRef(`accounts/${memberId}`), { sessionKey: randomUUID() });
  });
}
