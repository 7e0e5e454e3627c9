import { createWriteTrigger } from '../shared/trigger';

import { getConversationId } from './conversation';
import { refreshConversation } from './refreshConversation';
import { refreshInboxEntries } from './refreshInboxEntries';

export const messagingFunctions = {
  onMessageWritten: createWriteTrigger('conversations/{conversationId}/messages/{messageId}', (params) =>
    refreshInboxEntries(params.conversationId),
  ),

  onChatStateWritten: createWriteTrigger('conversations/{conversationId}/states/{memberId}', (params) =>
    refreshInboxEntries(params.conversationId),
  ),

  onBlockWritten: createWriteTrigger('users/{memberId}/blocks/{blockedId}', ({ memberId, blockedId }) =>
    refreshConversation(getConversationId([memberId, blockedId])),
  ),
};
