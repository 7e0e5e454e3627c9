import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';

import { AppError } from '../../../models/errors';

import { getRef, runTransaction } from './database';

/** For each target status: the field that names who may set it, and the statuses it may follow. */
export type Transitions<Status extends string> = Record<Status, { actorField: string; from: string[] }>;

interface StatusChange<Status extends string> {
  path: string;
  status: Status;
  memberId: string;
  transitions: Transitions<Status>;
  /** Throws to refuse the change. Runs inside the transaction. */
  validate?: (request: DocumentSnapshot, transaction: Transaction) => Promise<void>;
}

/** Changes the status of a request between two members. Repeating a change succeeds, so a retry is safe. */
export function changeStatus<Status extends string>(change: StatusChange<Status>): Promise<void> {
  const { actorField, from } = change.transitions[change.status];
  return runTransaction(async (transaction) => {
    const request = await transaction.get(getRef(change.path));
    if (request.get(actorField) !== change.memberId) throw new AppError('not-allowed');
    if (request.get('status') === change.status) return;
    if (!from.includes(request.get('status'))) throw new AppError('status-changed');
    await change.validate?.(request, transaction);
    transaction.update(request.ref, { status: change.status });
  });
}
