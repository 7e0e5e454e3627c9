import { skipToken } from '@reduxjs/toolkit/query';

import type { InboxEntry } from '../../models/messaging';
import { useInboxAlertsQuery } from '../store/inboxApi';

import { useOptionalMemberId } from './useSession';

/** The unread conversations that are not muted, archived or requests, newest first. */
export function useInboxAlerts(): InboxEntry[] | undefined {
  return useInboxAlertsQuery(useOptionalMemberId() ?? skipToken).currentData?.items;
}
