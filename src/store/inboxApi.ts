import { type ChatState, type InboxEntry, inboxEntrySchema, type InboxFolder } from '../../models/messaging';
import { queryInbox, queryInboxAlerts } from '../../models/queries';
import { queryByFields } from '../../models/querySpec';
import { type LiveList, watchDocument, watchDocuments } from '../services/firebase/listeners';
import { type ChatAddress, updateChatState } from '../services/messages';

import { api } from './api/api';
import { createLiveListSchema, defineLiveQuery, waitForValue } from './api/liveQuery';
import { defineMutation } from './api/requests';

/** The tab's badge stops at "99+", so more entries than this would not change it. */
const MAX_ALERT_COUNT = 100;

interface InboxArg {
  memberId: string;
  folder: InboxFolder;
  maxCount: number;
}

interface MemberPair {
  memberId: string;
  otherMemberId: string;
}

/** Waits for the entry, because a trigger creates it shortly after the tie. */
async function findConversationId({ memberId, otherMemberId }: MemberPair): Promise<string | undefined> {
  const query = queryByFields(`users/${memberId}/inbox`, { 'otherMember.id': otherMemberId });
  const { items } = await waitForValue<LiveList<InboxEntry>>(
    (observer) => watchDocuments(query, inboxEntrySchema, observer),
    (list) => list.items.length > 0,
  );
  return items[0]?.id;
}

export const {
  useInboxQuery,
  useInboxAlertsQuery,
  useInboxEntryQuery,
  useFindConversationMutation,
  useUpdateChatStateMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    inbox: build.query(
      defineLiveQuery({
        schema: createLiveListSchema(inboxEntrySchema),
        retention: 'personal',
        getKey: ({ memberId, folder }: InboxArg) => `inbox/${memberId}/${folder}`,
        watch: ({ memberId, folder, maxCount }, observer) =>
          watchDocuments(queryInbox(memberId, folder), inboxEntrySchema, observer, { maxCount }),
      }),
    ),
    inboxAlerts: build.query(
      defineLiveQuery({
        schema: createLiveListSchema(inboxEntrySchema),
        retention: 'personal',
        getKey: (memberId: string) => `inboxAlerts/${memberId}`,
        watch: (memberId, observer) =>
          watchDocuments(queryInboxAlerts(memberId), inboxEntrySchema, observer, {
            maxCount: MAX_ALERT_COUNT,
          }),
      }),
    ),
    inboxEntry: build.query(
      defineLiveQuery({
        schema: inboxEntrySchema.nullable(),
        retention: 'personal',
        getKey: ({ memberId, conversationId }: ChatAddress) => `inboxEntry/${memberId}/${conversationId}`,
        watch: ({ memberId, conversationId }, observer) =>
          watchDocument(`users/${memberId}/inbox/${conversationId}`, inboxEntrySchema, observer),
      }),
    ),
    findConversation: build.mutation(defineMutation(findConversationId)),
    updateChatState: build.mutation(
      defineMutation(({ changes, ...address }: ChatAddress & { changes: Partial<ChatState> }) =>
        updateChatState(address, changes),
      ),
    ),
  }),
});
