import { reportSchema } from '../../../models/reports';
import { requireDocument } from '../shared/database';
import { createWriteTrigger, getLatestSnapshot } from '../shared/trigger';

import { applyDecision } from './applyDecision';
import { queueReport } from './queueReport';

export const moderationFunctions = {
  onReportWritten: createWriteTrigger('users/{memberId}/reports/{reportId}', (_params, change) =>
    queueReport(requireDocument(getLatestSnapshot(change), reportSchema)),
  ),

  onModerationEntryWritten: createWriteTrigger('moderationQueue/{entryId}', ({ entryId }) =>
    applyDecision(entryId),
  ),
};
