import { type DocumentSnapshot, FieldValue } from 'firebase-admin/firestore';

import {
  applicationChangeSchema,
  applicationInputSchema,
  applicationSchema,
} from '../../../models/applications';
import type { CallInput } from '../../../models/calls';
import { AppError } from '../../../models/errors';
import { isJobOpen, jobSchema } from '../../../models/jobs';
import { syncTie, type Tie } from '../messaging/ties';
import { createMemberCallable } from '../shared/callable';
import { getRef, hashParts, requireDocument, runTransaction } from '../shared/database';
import type { Session } from '../shared/session';
import { changeStatus, type Transitions } from '../shared/statusChange';
import { createWriteTrigger } from '../shared/trigger';

import { requireReachableOwner } from './requireReachableOwner';

const TRANSITIONS: Transitions<CallInput<'changeApplication'>['status']> = {
  accepted: { actorField: 'ownerId', from: ['pending'] },
  declined: { actorField: 'ownerId', from: ['pending'] },
  withdrawn: { actorField: 'applicantId', from: ['pending'] },
};

async function applyToJob(input: CallInput<'applyToJob'>, { memberId }: Session): Promise<void> {
  const job = requireDocument(await getRef(`jobs/${input.jobId}`).get(), jobSchema);
  await requireReachableOwner(job.ownerId, memberId);
  await runTransaction(async (transaction) => {
    const existing = await transaction.get(getRef(`applications/${hashParts(job.id, memberId)}`));
    if (existing.get('idempotencyKey') === input.idempotencyKey) return;
    if (existing.exists && existing.get('status') !== 'withdrawn') throw new AppError('already-applied');
    if (!isJobOpen(job)) throw new AppError('listing-closed');
    transaction.set(existing.ref, {
      ...input,
      title: job.title,
      ownerId: job.ownerId,
      applicantId: memberId,
      status: 'pending',
      createdAt: FieldValue.serverTimestamp(),
    });
  });
}

function readApplicationTie(source: DocumentSnapshot): Tie | null {
  const { status, applicantId, ownerId, title } = requireDocument(source, applicationSchema);
  if (status !== 'pending' && status !== 'accepted') return null;
  return { memberIds: [applicantId, ownerId], reason: { kind: 'application', title, note: '' } };
}

export const applicationFunctions = {
  applyToJob: createMemberCallable('applyToJob', {
    schema: applicationInputSchema,
    hourlyLimit: 40,
    handle: applyToJob,
  }),

  changeApplication: createMemberCallable('changeApplication', {
    schema: applicationChangeSchema,
    handle: ({ id, status }, { memberId }) =>
      changeStatus({ path: `applications/${id}`, status, memberId, transitions: TRANSITIONS }),
  }),

  onApplicationWritten: createWriteTrigger('applications/{id}', (_params, { after }) =>
    syncTie(after.ref, readApplicationTie),
  ),
};
