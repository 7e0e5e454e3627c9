import { type DocumentSnapshot, FieldValue, type Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import { LISTING_COLLECTIONS } from '../../../models/listings';
import { queryByFields } from '../../../models/querySpec';
import type { ReportTarget } from '../../../models/reports';
import { buildQuery, getRef, runTransaction } from '../shared/database';

import { TARGET_KINDS } from './targets';

// Editors type the decision into the console by hand.
const decisionSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.enum(['restore', 'remove', 'suspend']));

function removeTarget(
  transaction: Transaction,
  targetType: ReportTarget['targetType'],
  target: DocumentSnapshot,
): void {
  transaction.update(target.ref, TARGET_KINDS[targetType].removedFields);
  if (targetType === 'member') transaction.delete(getRef(`memberPhotos/${target.id}`));
  if (targetType === 'message') {
    transaction.update(target.ref, { deletedAt: FieldValue.serverTimestamp() });
    transaction.delete(getRef(target.ref.path.replace('/messages/', '/photos/')));
  }
}

/** Also closes the member's listings, since nobody could answer a request. */
async function suspendMember(transaction: Transaction, memberId: string): Promise<void> {
  const [account, ...listings] = await Promise.all([
    transaction.get(getRef(`accounts/${memberId}`)),
    ...LISTING_COLLECTIONS.map((collection) =>
      transaction.get(buildQuery(queryByFields(collection, { ownerId: memberId, status: 'open' }))),
    ),
  ]);
  if (account.get('status') === 'active') transaction.update(account.ref, { status: 'suspended' });
  for (const listing of listings.flatMap(({ docs }) => docs))
    transaction.update(listing.ref, { status: 'closed' });
}

export function applyDecision(entryId: string): Promise<void> {
  return runTransaction(async (transaction) => {
    const entry = await transaction.get(getRef(`moderationQueue/${entryId}`));
    if (!entry.get('decision')) return;
    const decision = decisionSchema.safeParse(entry.get('decision')).data;
    if (!decision) {
      const error = `decision must be restore, remove or suspend, but was "${entry.get('decision')}"`;
      transaction.update(entry.ref, { decision: null, error });
      return;
    }

    const target = await transaction.get(getRef(entry.get('targetPath')));
    const isHidden = target.get('status') === 'hidden';
    const statusBeforeHiding = (isHidden ? entry.get('statusBeforeHiding') : target.get('status')) ?? null;
    if (decision === 'suspend' && entry.get('authorId'))
      await suspendMember(transaction, entry.get('authorId'));
    if (decision !== 'restore' && target.exists) removeTarget(transaction, entry.get('targetType'), target);
    if (decision === 'restore' && isHidden && statusBeforeHiding) {
      transaction.update(target.ref, { status: statusBeforeHiding });
    }

    transaction.update(entry.ref, {
      status: 'closed',
      decision: null,
      lastDecision: decision,
      decidedAt: FieldValue.serverTimestamp(),
      statusBeforeHiding,
      text: '',
      thumbnail: null,
      error: FieldValue.delete(),
    });
  });
}
