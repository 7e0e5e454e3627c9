import { z } from 'zod';

import { mergeNewestPage, mergeOlderPage, type MessageHistory } from '../../models/messageHistory';
import { type MessagePosition, messageSchema } from '../../models/messaging';
import { queryDeletedMessages } from '../../models/queries';
import { watchDocuments } from '../services/firebase/listeners';
import { fetchDocument } from '../services/firebase/reads';
import { type ChatAddress, fetchMessagesBefore, watchNewestMessages } from '../services/messages';

import { api } from './api/api';
import { defineCachedQuery } from './api/cachedQuery';
import { createLiveListSchema, defineLiveQuery } from './api/liveQuery';
import { toResult } from './api/requests';

const RECENT_DELETION_COUNT = 10;

function getChatKey({ memberId, conversationId }: ChatAddress): string {
  return `${memberId}/${conversationId}`;
}

const historyApi = api.injectEndpoints({
  endpoints: (build) => ({
    messageHistory: build.query<MessageHistory, ChatAddress>(
      defineLiveQuery<MessageHistory, ChatAddress>({
        schema: z.object({ messages: z.array(messageSchema), hasOlder: z.boolean() }),
        retention: 'personal',
        getKey: (address) => `messages/${getChatKey(address)}`,
        watch: ({ conversationId }, observer) => watchNewestMessages(conversationId, observer),
        merge: mergeNewestPage,
      }),
    ),
  }),
});

export const {
  useMessageHistoryQuery,
  useDeletedMessagesQuery,
  useMessageQuery,
  useLoadOlderMessagesMutation,
} = historyApi.injectEndpoints({
  endpoints: (build) => ({
    deletedMessages: build.query(
      defineLiveQuery({
        schema: createLiveListSchema(messageSchema),
        getKey: (address: ChatAddress) => `deletedMessages/${getChatKey(address)}`,
        watch: ({ conversationId }, observer) =>
          watchDocuments(queryDeletedMessages(conversationId), messageSchema, observer, {
            maxCount: RECENT_DELETION_COUNT,
          }),
        // A deletion is final, so one that leaves the listener's window is kept.
        merge: (shown, list) => ({
          ...list,
          items: [
            ...new Map([...shown.items, ...list.items].map((message) => [message.id, message])).values(),
          ],
        }),
      }),
    ),
    message: build.query(
      defineCachedQuery({
        schema: messageSchema.nullable(),
        getKey: (arg: ChatAddress & { messageId: string }) => `message/${getChatKey(arg)}/${arg.messageId}`,
        fetch: ({ conversationId, messageId }) =>
          fetchDocument(`conversations/${conversationId}/messages/${messageId}`, messageSchema),
      }),
    ),
    loadOlderMessages: build.mutation<MessageHistory, { address: ChatAddress; cursor: MessagePosition }>({
      async queryFn({ address, cursor }, { dispatch }) {
        const result = await toResult(fetchMessagesBefore(address.conversationId, cursor));
        if ('data' in result) {
          dispatch(
            historyApi.util.updateQueryData('messageHistory', address, (history) =>
              mergeOlderPage(history, cursor, result.data),
            ),
          );
        }
        return result;
      },
    }),
  }),
});
