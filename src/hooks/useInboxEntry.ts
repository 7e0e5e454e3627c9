import { INBOX_PAGE_SIZE, type InboxEntry } from '../../models/messaging';
import { useInboxEntryQuery, useInboxQuery } from '../store/inboxApi';

import type { QueryState } from './queryState';
import { useMemberId } from './useSession';

export function useInboxEntry(conversationId: string): QueryState<InboxEntry | null> {
  const memberId = useMemberId();
  const entryQuery = useInboxEntryQuery({ memberId, conversationId });
  // The inbox's first page is usually live already, so a recent chat opens with no request, offline too.
  const listedEntry = useInboxQuery(
    { memberId, folder: 'chats', maxCount: INBOX_PAGE_SIZE },
    {
      selectFromResult: ({ currentData }) => ({
        entry: currentData?.items.find(({ id }) => id === conversationId),
      }),
    },
  ).entry;
  return listedEntry ? { currentData: listedEntry, isFetching: false } : entryQuery;
}
