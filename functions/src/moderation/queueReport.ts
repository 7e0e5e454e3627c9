import { type DocumentSnapshot, FieldValue } from 'firebase-admin/firestore';

import { queryReportsOf } from '../../../models/queries';
import { type ReportReason, reportSchema, type ReportTarget } from '../../../models/reports';
import { buildQuery, getRef, hashParts, requireDocument, runTransaction } from '../shared/database';

import { getTargetPath, TARGET_KINDS } from './targets';

const REPORT_COUNT_TO_HIDE = 3;

/** Without this check, anyone who guessed an id could copy a private text to the editors. */
async function canReport(
  reporterId: string,
  report: ReportTarget,
  target: DocumentSnapshot,
): Promise<boolean> {
  if (report.targetType === 'message') {
    return (await getRef(`users/${reporterId}/inbox/${report.conversationId}`).get()).exists;
  }
  const { recipientField } = TARGET_KINDS[report.targetType];
  return !recipientField || target.get(recipientField) === reporterId;
}

/** Returns the reason of each permitted report of `target` that was made after `decidedAt`. */
async function listReasons(
  report: ReportTarget,
  target: DocumentSnapshot,
  decidedAt: number,
): Promise<ReportReason[]> {
  const reasons: ReportReason[] = [];
  for (const snapshot of (await buildQuery(queryReportsOf(report.targetId)).get()).docs) {
    const candidate = requireDocument(snapshot, reportSchema);
    if (getTargetPath(candidate) !== target.ref.path || candidate.createdAt <= decidedAt) continue;
    const reporterRef = snapshot.ref.parent.parent;
    if (reporterRef && (await canReport(reporterRef.id, candidate, target))) reasons.push(candidate.reason);
  }
  return reasons;
}

function buildQueueEntry({ targetType }: ReportTarget, target: DocumentSnapshot): Record<string, unknown> {
  const { authorField, textFields } = TARGET_KINDS[targetType];
  return {
    status: 'open',
    decision: null,
    targetType,
    targetPath: target.ref.path,
    authorId: authorField ? target.get(authorField) : target.id,
    text: textFields.map((field) => target.get(field)).join('\n\n'),
    thumbnail: target.get('thumbnail') ?? null,
    openedAt: FieldValue.serverTimestamp(),
  };
}

/** Recounts the reports that no decision has retired, keeps a copy for editors, and hides public content at three. */
export function queueReport(report: ReportTarget): Promise<void> {
  const targetPath = getTargetPath(report);
  return runTransaction(async (transaction) => {
    const entry = await transaction.get(getRef(`moderationQueue/${hashParts(targetPath)}`));
    const target = await transaction.get(getRef(targetPath));
    if (!target.exists) return;

    const reasons = await listReasons(report, target, entry.get('decidedAt')?.toMillis() ?? 0);
    const isOpen = entry.get('status') === 'open';
    if (reasons.length === 0 && !isOpen) return;

    // The copy is made at the first report, so that the author cannot edit the evidence away.
    const openingFields = isOpen ? {} : buildQueueEntry(report, target);
    const shouldHide =
      TARGET_KINDS[report.targetType].isPublic &&
      reasons.length >= REPORT_COUNT_TO_HIDE &&
      target.get('status') !== 'hidden';
    const hidingFields = shouldHide ? { statusBeforeHiding: target.get('status') } : {};
    transaction.set(
      entry.ref,
      { ...openingFields, ...hidingFields, reasons, reportCount: reasons.length },
      { merge: true },
    );
    if (shouldHide) transaction.update(target.ref, { status: 'hidden' });
  });
}
