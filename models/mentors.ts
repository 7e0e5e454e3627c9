import { z } from 'zod';

import { type Topic, TOPICS } from './content';
import { MAX_LANGUAGE_COUNT, memberCardSchema } from './member';
import {
  countryCodeSchema,
  createTextSchema,
  idSchema,
  languageCodeSchema,
  timestampSchema,
} from './primitives';

export const MAX_MENTOR_REQUEST_LENGTH = 500;
const MAX_MENTOR_COUNTRY_COUNT = 6;

export const mentorOfferSchema = z.object({
  languages: z.array(languageCodeSchema).min(1).max(MAX_LANGUAGE_COUNT),
  expertise: z.array(z.enum(TOPICS)).min(1).max(TOPICS.length),
  countries: z.array(countryCodeSchema).min(1).max(MAX_MENTOR_COUNTRY_COUNT),
});
export type MentorOffer = z.infer<typeof mentorOfferSchema>;

export const mentorSchema = memberCardSchema.extend({
  ...mentorOfferSchema.shape,
  id: z.string(),
  // The languages are the profile's, which a member may clear after opting in.
  languages: z.array(languageCodeSchema),
});
export type Mentor = z.infer<typeof mentorSchema>;

export interface MentorFilter {
  countryCode: string;
  language: string | null;
  topic: Topic | null;
}

/** Firestore allows one array filter per query, so each combination of filters is stored as one key. */
export function toMentorFilterKey({ countryCode, language, topic }: MentorFilter): string {
  return `${countryCode}|${language ?? '*'}|${topic ?? '*'}`;
}

export function listMentorFilterKeys({ countries, languages, expertise }: MentorOffer): string[] {
  return countries.flatMap((countryCode) =>
    [null, ...languages].flatMap((language) =>
      [null, ...expertise].map((topic) => toMentorFilterKey({ countryCode, language, topic })),
    ),
  );
}

export const mentorRequestFormSchema = z.object({ message: createTextSchema(MAX_MENTOR_REQUEST_LENGTH) });

export const mentorRequestInputSchema = mentorRequestFormSchema.extend({
  mentorId: idSchema,
  idempotencyKey: idSchema,
});

export const mentorRequestChangeSchema = z.object({
  id: idSchema,
  status: z.enum(['accepted', 'declined', 'withdrawn']),
});

export const mentorRequestSchema = z.object({
  id: z.string(),
  fromId: z.string(),
  mentorId: z.string(),
  message: z.string(),
  status: z.enum(['pending', 'accepted', 'declined', 'withdrawn']),
  createdAt: timestampSchema,
});
export type MentorRequest = z.infer<typeof mentorRequestSchema>;
