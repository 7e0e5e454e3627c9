import { z } from 'zod';

import { timestampSchema } from './primitives';

export const REPORT_REASONS = ['scam', 'abuse', 'misleading', 'spam'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

const reportTargetSchema = z.object({
  targetType: z.enum([
    'tip',
    'thread',
    'reply',
    'job',
    'stay',
    'message',
    'mentorRequest',
    'application',
    'member',
  ]),
  targetId: z.string(),
  /** Set only for a message. */
  conversationId: z.string().nullish(),
});
export type ReportTarget = z.infer<typeof reportTargetSchema>;

export const reportSchema = reportTargetSchema.extend({
  id: z.string(),
  reason: z.enum(REPORT_REASONS),
  createdAt: timestampSchema,
});

/** The report's document id, which allows one report per member per target. */
export function getReportKey({ targetType, targetId }: ReportTarget): string {
  return `${targetType}_${targetId}`;
}
