import type { SaveableItem } from '../../models/member';
import { getReportKey, type ReportReason, type ReportTarget } from '../../models/reports';
import type { DocumentWrite } from '../../models/writes';

import type { AppThunk } from './createStore';
import { queueMemberWrites } from './outboxThunks';

function setOrDelete(shouldExist: boolean, write: Omit<DocumentWrite, 'operation'>): AppThunk {
  return queueMemberWrites(
    shouldExist ? { ...write, operation: 'set' } : { operation: 'delete', path: write.path },
  );
}

export function setSaved({ itemType, itemId, countryCode, title }: SaveableItem, isSaved: boolean): AppThunk {
  return setOrDelete(isSaved, {
    path: `savedItems/${itemType}_${itemId}`,
    data: { itemType, itemId, countryCode, title },
    timestampFields: ['savedAt'],
  });
}

export function setVoted(tipId: string, hasVoted: boolean): AppThunk {
  return setOrDelete(hasVoted, { path: `votes/${tipId}`, data: { tipId } });
}

export function setBlocked(blockedId: string, isBlocked: boolean): AppThunk {
  return setOrDelete(isBlocked, { path: `blocks/${blockedId}`, data: { blockedId } });
}

export function sendReport(target: ReportTarget, reason: ReportReason): AppThunk {
  return queueMemberWrites({
    operation: 'create',
    path: `reports/${getReportKey(target)}`,
    data: { ...target, conversationId: target.conversationId ?? null, reason },
    timestampFields: ['createdAt'],
  });
}
