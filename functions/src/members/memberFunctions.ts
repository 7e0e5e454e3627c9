import { publishMemberCard } from './publishMemberCard';
import { refreshBadges } from './refreshBadges';
import { queryConversationsOf } from '../../../models/queries';
import { refreshConversation } from '../messaging/refreshConversation';
import { forEachMatch } from '../shared/bulkWrites';
import { createWriteTrigger } from '../shared/trigger';

export const memberFunctions = {
  onProfileWritten: createWriteTrigger('users/{memberId}', async ({ memberId }, { before, after }) => {
    const hasChanged = (field: string): boolean => before.get(field) !== after.get(field);
    if (hasChanged('isMentor')) await refreshBadges(memberId);
    await publishMemberCard(memberId);
    if (hasChanged('displayName') || hasChanged('photoVersion')) {
      await forEachMatch(queryConversationsOf(memberId), ({ id }) => refreshConversation(id));
    }
  }),

  // A suspension takes a mentor off the list, and lifting it in the console puts them back.
  onAccountWritten: createWriteTrigger('accounts/{memberId}', ({ memberId }) => publishMemberCard(memberId)),
};
