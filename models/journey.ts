import { z } from 'zod';

import { MOVERS } from './content';
import { optionalTypedDateSchema } from './dates';
import { calendarDateSchema, countryCodeSchema, createTextSchema, timestampSchema } from './primitives';

export const MAX_ITEM_TITLE_LENGTH = 120;

const optionalDateSchema = calendarDateSchema.nullable().default(null);

/** What a person told us about their move to one country. The date fields are the anchors of due rules. */
export const moveSchema = z.object({
  movers: z.array(z.enum(MOVERS)).default([]),
  arrival: optionalDateSchema,
  moveIn: optionalDateSchema,
  workStart: optionalDateSchema,
  studyStart: optionalDateSchema,
  isPromptDismissed: z.boolean().default(false),
  isChecklistStarted: z.boolean().default(false),
});
export type Move = z.infer<typeof moveSchema>;

export const EMPTY_MOVE: Move = moveSchema.parse({});

export const moveFormSchema = z.object({
  movers: z.array(z.enum(MOVERS)),
  arrival: optionalTypedDateSchema,
  moveIn: optionalTypedDateSchema,
  workStart: optionalTypedDateSchema,
  studyStart: optionalTypedDateSchema,
});

/** An own item, or a member's tick or dismissal of the template step that has the same id. */
export const journeyItemSchema = z.object({
  id: z.string(),
  countryCode: countryCodeSchema,
  title: z.string(),
  templateId: z.string().nullable().default(null),
  done: z.boolean().default(false),
  doneAt: timestampSchema.nullable().default(null),
  isDismissed: z.boolean().default(false),
  dueDate: optionalDateSchema,
  createdAt: timestampSchema.default(0),
});
export type JourneyItem = z.infer<typeof journeyItemSchema>;

export const ownItemFormSchema = z.object({
  title: createTextSchema(MAX_ITEM_TITLE_LENGTH),
  dueDate: optionalTypedDateSchema,
});
export type OwnItemForm = z.infer<typeof ownItemFormSchema>;

/** Returns only the fields that a guest filled in, so that signing in erases nothing in the account. */
export function getAnsweredFields(move: Move): Partial<Move> {
  return Object.fromEntries(
    Object.entries(move).filter(([, value]) => (Array.isArray(value) ? value.length > 0 : Boolean(value))),
  );
}
