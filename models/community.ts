import { z } from 'zod';

import { TOPICS } from './content';
import { countryCodeSchema, createTextSchema, timestampSchema } from './primitives';

export const MAX_POST_TITLE_LENGTH = 120;
export const MAX_TIP_LENGTH = 2000;
export const MAX_THREAD_LENGTH = 5000;
export const MAX_REPLY_LENGTH = 5000;

export const POST_COLLECTIONS = ['tips', 'threads', 'replies'] as const;
export type PostCollection = (typeof POST_COLLECTIONS)[number];

const postShape = {
  id: z.string(),
  /** `null` once the author has deleted their account. */
  authorId: z.string().nullable(),
  /** Empty when the author erased it with their account. */
  body: z.string(),
  status: z.enum(['visible', 'hidden']),
  createdAt: timestampSchema,
  editedAt: timestampSchema.nullable().default(null),
};

export const tipFormSchema = z.object({
  topic: z.enum(TOPICS),
  title: createTextSchema(MAX_POST_TITLE_LENGTH),
  body: createTextSchema(MAX_TIP_LENGTH),
});
export type TipForm = z.infer<typeof tipFormSchema>;

export const tipSchema = z.object({
  ...postShape,
  countryCode: countryCodeSchema,
  topic: z.enum(TOPICS),
  title: z.string(),
  votes: z.int(),
});
export type Tip = z.infer<typeof tipSchema>;

export const voteSchema = z.object({ id: z.string(), tipId: z.string() });

export const threadFormSchema = z.object({
  title: createTextSchema(MAX_POST_TITLE_LENGTH),
  body: createTextSchema(MAX_THREAD_LENGTH),
});
export type ThreadForm = z.infer<typeof threadFormSchema>;

export const threadSchema = z.object({
  ...postShape,
  countryCode: countryCodeSchema,
  title: z.string(),
  replyCount: z.int(),
  lastActivityAt: timestampSchema,
});
export type Thread = z.infer<typeof threadSchema>;

export const replyFormSchema = z.object({ body: createTextSchema(MAX_REPLY_LENGTH) });
export type ReplyForm = z.infer<typeof replyFormSchema>;

export const replySchema = z.object({ ...postShape, threadId: z.string() });
export type Reply = z.infer<typeof replySchema>;

export type Post = Tip | Thread | Reply;
