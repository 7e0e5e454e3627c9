import { queryTiesOf } from '../../../models/queries';
import { refreshConversation } from '../messaging/refreshConversation';
import { writeInChunks } from '../shared/bulkWrites';
import { buildQuery } from '../shared/database';
import { createWriteTrigger } from '../shared/trigger';

import { publishMemberCard } from './publishMemberCard';
import { refreshBadges } from './refreshBadges';

/** Starts from the ties, because one that was made before the profile existed has no conversation yet. */
async function refreshConversationsOf(memberId: string): Promise<void> {
  const ties = await buildQuery(queryTiesOf(memberId)).select('conversationId').get();
  const conversationIds = new Set<string>(ties.docs.map((tie) => tie.get('conversationId')));
  await writeInChunks([...conversationIds], refreshConversation);
}

export const memberFunctions = {
  onProfileWritten: createWriteTrigger('users/{memberId}', async ({ memberId }, { before, after }) => {
    const hasChanged = (field: string): boolean => before.get(field) !== after.get(field);
    if (hasChanged('isMentor')) await refreshBadges(memberId);
    await publishMemberCard(memberId);
    if (hasChanged('displayName') || hasChanged('photoVersion')) await refreshConversationsOf(memberId);
  }),

  // A suspension takes a mentor off the list, and lifting it in the console puts them back.
  onAccountWritten: createWriteTrigger('accounts/{memberId}', ({ memberId }) => publishMemberCard(memberId)),
};
