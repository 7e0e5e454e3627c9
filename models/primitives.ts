import { z } from 'zod';

export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,199}$/);
export const countryCodeSchema = z.string().regex(/^[A-Z]{2}$/);
export const currencyCodeSchema = z.string().regex(/^[A-Z]{3}$/);
export const languageCodeSchema = z.string().regex(/^[a-z]{2,3}(-[A-Za-z]{2,4})?$/);

/** A day with no time zone, as `YYYY-MM-DD`. Such strings compare in date order. */
export const calendarDateSchema = z.iso.date();
export type CalendarDate = string;

const firestoreTimestampSchema = z
  .custom<{ toMillis(): number }>(
    (value) => typeof value === 'object' && value !== null && 'toMillis' in value,
  )
  .transform((timestamp) => timestamp.toMillis());

/** Epoch milliseconds. Accepts a Firestore Timestamp too, so one schema reads documents and their stored copies. */
export const timestampSchema = z.union([z.number(), firestoreTimestampSchema]);

/** A calendar date that an editor may have entered in the console as a timestamp. */
export const editorDateSchema = z.union([
  calendarDateSchema,
  firestoreTimestampSchema.transform((millis) => new Date(millis).toISOString().slice(0, 10)),
]);

/** zod and the security rules both count code points, as `countCharacters` does. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().min(1).max(maxLength);
}
