import { z } from 'zod';

import { TOPICS } from './content';
import { countryCodeSchema, createTextSchema, languageCodeSchema, timestampSchema } from './primitives';

export const MAX_NAME_LENGTH = 50;
export const MAX_LANGUAGE_COUNT = 8;

const badgeKindSchema = z.enum(['helper', 'trusted', 'mentor']);
export type BadgeKind = z.infer<typeof badgeKindSchema>;

const displayNameSchema = createTextSchema(MAX_NAME_LENGTH);

export const newProfileFormSchema = z.object({
  displayName: displayNameSchema,
  isAdult: z.boolean().refine(Boolean),
  acceptsRules: z.boolean().refine(Boolean),
});

export const accountSchema = z.object({
  status: z.enum(['active', 'suspended', 'deleting']),
  /** Each session's token carries this value. Replacing it ends those sessions. */
  sessionKey: z.string(),
});
export type Account = z.infer<typeof accountSchema>;

export const profileFormSchema = z.object({
  displayName: displayNameSchema,
  homeCountry: countryCodeSchema.nullable(),
  languages: z.array(languageCodeSchema).max(MAX_LANGUAGE_COUNT),
});
export type ProfileForm = z.infer<typeof profileFormSchema>;

export const profileSchema = profileFormSchema.extend({
  selectedCountry: countryCodeSchema.nullable(),
  photoVersion: z.string().nullable(),
  createdAt: timestampSchema,
  // Only the server writes the fields below, so a new profile has none of them.
  isMentor: z.boolean().default(false),
  mentorExpertise: z.array(z.enum(TOPICS)).default([]),
  mentorCountries: z.array(countryCodeSchema).default([]),
  badges: z.array(z.object({ kind: badgeKindSchema, awardedAt: timestampSchema })).default([]),
});
export type Profile = z.infer<typeof profileSchema>;

/** All that other people may see of a member. */
export const memberCardSchema = z.object({
  displayName: z.string(),
  photoVersion: z.string().nullable(),
  badges: z.array(badgeKindSchema),
});
export type MemberCard = z.infer<typeof memberCardSchema>;

export const signInMethodSchema = z.object({
  id: z.string(),
  memberId: z.string(),
  kind: z.enum(['email', 'phone', 'passkey']),
  address: z.string().nullable(),
  createdAt: timestampSchema,
});
export type SignInMethod = z.infer<typeof signInMethodSchema>;

export const savedItemSchema = z.object({
  id: z.string(),
  itemType: z.enum(['guide', 'benefit', 'job', 'stay']),
  itemId: z.string(),
  countryCode: countryCodeSchema,
  /** Kept so that the list can still name an item that is gone. */
  title: z.string(),
  savedAt: timestampSchema,
});
export type SavedItem = z.infer<typeof savedItemSchema>;
export type SaveableItem = Omit<SavedItem, 'id' | 'savedAt'>;

export const blockSchema = z.object({ id: z.string(), blockedId: z.string() });
