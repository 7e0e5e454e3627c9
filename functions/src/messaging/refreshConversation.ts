import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';

import { participantSchema, tieReasonSchema } from '../../../models/messaging';
import { queryByFields } from '../../../models/querySpec';
import { buildQuery, getRef, readDocument, runTransaction } from '../shared/database';

import { isBlockedEitherWay } from './blocks';
import { refreshInboxEntries } from './refreshInboxEntries';

const storedTieSchema = z.object({
  memberIds: z.tuple([z.string(), z.string()]),
  reason: tieReasonSchema,
  isActive: z.boolean(),
});
type StoredTie = z.infer<typeof storedTieSchema>;

/** Active ties come first. Among them a reply comes last, because it is the only tie made without consent. */
function compareTies(a: StoredTie, b: StoredTie): number {
  const kinds = tieReasonSchema.shape.kind.options;
  return (
    Number(b.isActive) - Number(a.isActive) || kinds.indexOf(a.reason.kind) - kinds.indexOf(b.reason.kind)
  );
}

/** Derives who is in a conversation, why, and whether it takes messages. Creates it on the first tie. */
export async function refreshConversation(conversationId: string): Promise<void> {
  const conversationRef = getRef(`conversations/${conversationId}`);
  await runTransaction(async (transaction) => {
    const conversation = await transaction.get(conversationRef);
    const ties = await transaction.get(buildQuery(queryByFields('ties', { conversationId })));
    const [strongestTie] = ties.docs.map((tie) => storedTieSchema.parse(tie.data())).sort(compareTies);
    if (!strongestTie) return;

    const { memberIds, reason, isActive } = strongestTie;
    const [isBlocked, ...participants] = await Promise.all([
      isBlockedEitherWay(...memberIds),
      ...memberIds.map((id) => readDocument(`users/${id}`, participantSchema)),
    ]);
    if (participants.includes(null)) return;

    transaction.set(
      conversationRef,
      {
        memberIds,
        participants,
        reason,
        isOpen: isActive && !isBlocked,
        createdAt: conversation.get('createdAt') ?? FieldValue.serverTimestamp(),
      },
      { merge: true },
    );
  });
  await refreshInboxEntries(conversationId);
}
