import { z } from 'zod';

import { getToday, typedDateSchema } from './dates';
import { withErrorCode } from './errors';
import { listingFormShape, listingShape, MAX_LISTING_NAME_LENGTH, MAX_LISTING_TEXT_LENGTH } from './listings';
import { calendarDateSchema, createTextSchema } from './primitives';

export const JOB_TYPES = ['full', 'part', 'contract', 'volunteer'] as const;

const jobShape = {
  employer: createTextSchema(MAX_LISTING_NAME_LENGTH),
  type: z.enum(JOB_TYPES),
  description: createTextSchema(MAX_LISTING_TEXT_LENGTH),
};

export const jobFormSchema = z
  .object({ ...listingFormShape, ...jobShape, closesAt: typedDateSchema })
  .refine((job) => job.closesAt >= getToday(job.timeZone), {
    path: ['closesAt'],
    ...withErrorCode('date-in-past'),
  });
export type JobForm = z.infer<typeof jobFormSchema>;

export const jobSchema = z.object({ ...listingShape, ...jobShape, closesAt: calendarDateSchema });
export type Job = z.infer<typeof jobSchema>;

/** A job is open through its closing day, in its own time zone. */
export function isJobOpen(job: Job, now: number = Date.now()): boolean {
  return job.status === 'open' && job.closesAt >= getToday(job.timeZone, now);
}
