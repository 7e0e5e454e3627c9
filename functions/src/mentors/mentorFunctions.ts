import { type DocumentSnapshot, FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';

import type { CallInput } from '../../../models/calls';
import { AppError } from '../../../models/errors';
import {
  type MentorOffer,
  mentorOfferSchema,
  mentorRequestChangeSchema,
  mentorRequestInputSchema,
  mentorRequestSchema,
} from '../../../models/mentors';
import { publishMemberCard } from '../members/publishMemberCard';
import { isBlockedEitherWay } from '../messaging/blocks';
import { syncTie, type Tie } from '../messaging/ties';
import { createMemberCallable } from '../shared/callable';
import { getRef, hashParts, requireDocument, runTransaction } from '../shared/database';
import type { Session } from '../shared/session';
import { changeStatus, type Transitions } from '../shared/statusChange';
import { createWriteTrigger } from '../shared/trigger';

const TRANSITIONS: Transitions<CallInput<'changeMentorRequest'>['status']> = {
  accepted: { actorField: 'mentorId', from: ['pending'] },
  declined: { actorField: 'mentorId', from: ['pending'] },
  withdrawn: { actorField: 'fromId', from: ['pending', 'accepted'] },
};

function toProfileFields(offer: MentorOffer | null): Record<string, unknown> {
  if (!offer) return { isMentor: false };
  return {
    isMentor: true,
    languages: offer.languages,
    mentorExpertise: offer.expertise,
    mentorCountries: offer.countries,
  };
}

async function requestMentor(input: CallInput<'requestMentor'>, { memberId }: Session): Promise<void> {
  const mentor = await getRef(`mentors/${input.mentorId}`).get();
  if (!mentor.exists || mentor.id === memberId || (await isBlockedEitherWay(memberId, mentor.id))) {
    throw new AppError('mentor-unavailable');
  }
  await runTransaction(async (transaction) => {
    const existing = await transaction.get(getRef(`mentorRequests/${hashParts(memberId, mentor.id)}`));
    if (existing.get('idempotencyKey') === input.idempotencyKey) return;
    if (['pending', 'accepted'].includes(existing.get('status'))) throw new AppError('already-requested');
    transaction.set(existing.ref, {
      ...input,
      fromId: memberId,
      status: 'pending',
      createdAt: FieldValue.serverTimestamp(),
    });
  });
}

function readMentorTie(source: DocumentSnapshot): Tie | null {
  const { status, fromId, mentorId, message } = requireDocument(source, mentorRequestSchema);
  if (status !== 'accepted') return null;
  return { memberIds: [fromId, mentorId], reason: { kind: 'mentor', title: '', note: message } };
}

export const mentorFunctions = {
  setMentorOffer: createMemberCallable('setMentorOffer', {
    schema: z.object({ offer: mentorOfferSchema.nullable() }),
    async handle({ offer }, { memberId }) {
      const profile = await getRef(`users/${memberId}`).get();
      if (!profile.exists) throw new AppError('not-found');
      await profile.ref.update(toProfileFields(offer));
      // The profile trigger does this too, but the app reloads the mentor list as soon as the call returns.
      await publishMemberCard(memberId);
    },
  }),

  requestMentor: createMemberCallable('requestMentor', {
    schema: mentorRequestInputSchema,
    hourlyLimit: 20,
    handle: requestMentor,
  }),

  changeMentorRequest: createMemberCallable('changeMentorRequest', {
    schema: mentorRequestChangeSchema,
    handle: ({ id, status }, { memberId }) =>
      changeStatus({ path: `mentorRequests/${id}`, status, memberId, transitions: TRANSITIONS }),
  }),

  onMentorRequestWritten: createWriteTrigger('mentorRequests/{id}', (_params, { after }) =>
    syncTie(after.ref, readMentorTie),
  ),
};
