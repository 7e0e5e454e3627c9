import { z } from 'zod';

import { MAX_MESSAGE_LENGTH } from './messaging';
import { createTextSchema, idSchema, languageCodeSchema } from './primitives';

export const MAX_TRANSLATION_LENGTH = 1000;
export const MAX_HISTORY_ENTRY_COUNT = 200;
export const AUTO_DETECT = 'auto';

export const translationFormSchema = z.object({
  sourceLang: z.union([z.literal(AUTO_DETECT), languageCodeSchema]),
  targetLang: languageCodeSchema,
  sourceText: createTextSchema(MAX_TRANSLATION_LENGTH),
});
export type TranslationForm = z.infer<typeof translationFormSchema>;

/** The callable also translates chat messages, which may be longer than the tool's input. */
export const textTranslationInputSchema = translationFormSchema.extend({
  sourceText: createTextSchema(MAX_MESSAGE_LENGTH),
});

export const guideTranslationInputSchema = z.object({ guideId: idSchema, targetLang: languageCodeSchema });

export const guideTranslationSchema = z.object({
  title: z.string(),
  summary: z.string(),
  appliesTo: z.string().nullable(),
  blocks: z.array(
    z.object({
      kind: z.enum(['heading', 'paragraph', 'listItem']),
      number: z.number().nullable(),
      spans: z.array(z.object({ text: z.string() })),
    }),
  ),
});
export type GuideTranslation = z.infer<typeof guideTranslationSchema>;

export const translationLanguageSchema = z.object({
  code: z.string(),
  name: z.string(),
  targets: z.array(z.string()),
});
export type TranslationLanguage = z.infer<typeof translationLanguageSchema>;

export const translationEntrySchema = translationFormSchema.extend({
  id: z.string(),
  resultText: z.string(),
  createdAt: z.number(),
});
export type TranslationEntry = z.infer<typeof translationEntrySchema>;

type LanguagePair = Pick<TranslationForm, 'sourceLang' | 'targetLang'>;

/** The last pair used or, failing that, from the interface language into one that is spoken in the country. */
export function getInitialLanguagePair(
  interfaceLanguage: string,
  countryLanguages: string[],
  lastPair?: LanguagePair,
): LanguagePair {
  if (lastPair) return { sourceLang: lastPair.sourceLang, targetLang: lastPair.targetLang };
  const targetLang = [...countryLanguages, 'en'].find((code) => code !== interfaceLanguage) ?? 'es';
  return { sourceLang: interfaceLanguage, targetLang };
}
