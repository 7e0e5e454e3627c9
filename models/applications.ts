import { z } from 'zod';

import { phoneSchema } from './contact';
import { createTextSchema, idSchema, timestampSchema } from './primitives';

export const MAX_COVER_NOTE_LENGTH = 2000;

export const applicationFormSchema = z.object({
  note: createTextSchema(MAX_COVER_NOTE_LENGTH),
  phone: phoneSchema,
});

export const applicationInputSchema = applicationFormSchema.extend({
  jobId: idSchema,
  idempotencyKey: idSchema,
});

export const applicationChangeSchema = z.object({
  id: idSchema,
  status: z.enum(['accepted', 'declined', 'withdrawn']),
});

export const applicationSchema = z.object({
  id: z.string(),
  jobId: z.string(),
  /** The job's title. It is emptied, and `ownerId` is `null`, once the owner has deleted their account. */
  title: z.string(),
  ownerId: z.string().nullable(),
  applicantId: z.string(),
  note: z.string(),
  phone: z.string(),
  status: z.enum(['pending', 'accepted', 'declined', 'withdrawn', 'closed']),
  createdAt: timestampSchema,
});
export type Application = z.infer<typeof applicationSchema>;
