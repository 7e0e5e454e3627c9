import { getReportKey } from '../../../models/reports';

import { events } from './backend';
import { readCollection, SERVER_TIME, writeData } from './database';

export function addReport(reporterId, targetType, targetId, conversationId = null) {
  const report = { targetType, targetId, conversationId, reason: 'scam', createdAt: SERVER_TIME };
  return writeData(`users/${reporterId}/reports/${getReportKey(report)}`, report);
}

export async function deliverReports(reporterIds, targetType, targetId, conversationId = null) {
  await Promise.all(reporterIds.map((id) => addReport(id, targetType, targetId, conversationId)));
  await events.deliver();
}

/** Sets `decision` on every queue entry, as an editor does in the console. */
export async function decideQueue(decision) {
  const entries = await readCollection('moderationQueue');
  await Promise.all(entries.map(({ id }) => writeData(`moderationQueue/${id}`, { decision })));
  await events.deliver();
}
