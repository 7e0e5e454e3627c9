import { applyDecision } from './applyDecision';
import { queueReport } from './queueReport';
import { reportSchema } from '../../../models/reports';
import { parseSnapshot } from '../shared/database';
import { createWriteTrigger } from '../shared/trigger';

export const moderationFunctions = {
  onReportWritten: createWriteTrigger(
    'users/{memberId}/reports/{reportId}',
    async ({ memberId }, { after }) => {
      const report = parseSnapshot(after, reportSchema);
      if (report) await queueReport(memberId, report);
    },
  ),

  onModerationEntryWritten: createWriteTrigger('moderationQueue/{entryId}', ({ entryId }) =>
    applyDecision(entryId),
  ),
};
