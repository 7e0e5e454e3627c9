import { z } from 'zod';

import { EMPTY_MOVE, moveSchema } from './journey';
import { interfaceLanguageSchema } from './languages';
import { countryCodeSchema, languageCodeSchema } from './primitives';
import { translationEntrySchema } from './translation';

// Each part falls back on its own, so one corrupt value does not cost the others.

const preferencesSchema = z.object({
  countryCode: countryCodeSchema.nullable().catch(null),
  /** `null` follows the device's language. */
  language: interfaceLanguageSchema.nullable().catch(null),
  /** The language that guides and messages are translated into. */
  readingLanguage: languageCodeSchema.nullable().catch(null),
  /** Lets a member's screens open at once, before Auth has reached its server. */
  memberId: z.string().nullable().catch(null),
  guestMoves: z.record(z.string(), moveSchema.catch(EMPTY_MOVE)).catch({}),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = preferencesSchema.parse({});

/** The state that lives only on the device. Each top-level key is one storage entry. */
export const deviceStateSchema = z.object({
  preferences: preferencesSchema.catch(DEFAULT_PREFERENCES),
  /** Unsent text by conversation id. */
  drafts: z.record(z.string(), z.string().catch('')).catch({}),
  translationHistory: z
    .array(translationEntrySchema.nullable().catch(null))
    .transform((entries) => entries.filter((entry) => entry !== null))
    .catch([]),
});
export type DeviceState = z.infer<typeof deviceStateSchema>;
