import type { DocumentReference, DocumentSnapshot, Transaction } from 'firebase-admin/firestore';

import type { TieReason } from '../../../models/messaging';
import { getRef, hashParts, runTransaction } from '../shared/database';

import { getConversationId } from './conversation';
import { refreshConversation } from './refreshConversation';

/** A reason why two members may message each other. A `null` id is a deleted member. */
export interface Tie {
  memberIds: [string | null, string | null];
  reason: TieReason;
}

/** Returns the tie that an existing document makes now, or `null` when it makes none. */
type TieReader = (source: DocumentSnapshot, transaction: Transaction) => Tie | null | Promise<Tie | null>;

/** Records or ends the tie of a request, application, booking or reply, and updates the pair's conversation. */
export async function syncTie(sourceRef: DocumentReference, readTie: TieReader): Promise<void> {
  const tieRef = getRef(`ties/${hashParts(sourceRef.path)}`);
  const affectedConversationIds = await runTransaction(async (transaction): Promise<string[]> => {
    const [source, storedTie] = await Promise.all([transaction.get(sourceRef), transaction.get(tieRef)]);
    const previousIds: string[] = storedTie.exists ? [storedTie.get('conversationId')] : [];
    const tie = source.exists ? await readTie(source, transaction) : null;
    const memberIds = [...new Set(tie?.memberIds)].filter((id) => id !== null).sort();

    if (!tie || memberIds.length < 2) {
      // An ended tie is kept, so that a retried event still finds the conversation to close.
      // Its note is dropped, because an editor may have ended the tie to remove that text.
      if (storedTie.exists) transaction.update(tieRef, { isActive: false, 'reason.note': '' });
      return previousIds;
    }
    const conversationId = getConversationId(memberIds);
    transaction.set(tieRef, { conversationId, memberIds, reason: tie.reason, isActive: true });
    return [...previousIds, conversationId];
  });
  await Promise.all([...new Set(affectedConversationIds)].map(refreshConversation));
}
