import { z } from 'zod';

import { CONTENT_LANGUAGE } from '../../../models/content';
import { DAY_MS } from '../../../models/dates';
import { AppError } from '../../../models/errors';
import { countCharacters } from '../../../models/text';
import {
  guideTranslationInputSchema,
  MAX_TRANSLATION_LENGTH,
  textTranslationInputSchema,
} from '../../../models/translation';
import { requireProvider } from '../providers/requireProvider';
import type { Providers } from '../providers/types';
import { type Callables, createOpenCallable } from '../shared/callable';
import { enforceRateLimit } from '../shared/rateLimit';

import { getGuideTranslation } from './guideTranslations';

const DAILY_CEILING = 50_000;

export function createTranslationFunctions(
  providers: Providers,
): Callables<'listTranslationLanguages' | 'translateText' | 'translateGuide'> {
  async function translateTexts(texts: string[], sourceLang: string, targetLang: string): Promise<string[]> {
    const translator = requireProvider(providers.translator);
    await enforceRateLimit('translations', { maxCount: DAILY_CEILING, windowMs: DAY_MS });
    return translator.translateTexts(texts, sourceLang, targetLang);
  }

  return {
    listTranslationLanguages: createOpenCallable('listTranslationLanguages', {
      schema: z.null(),
      hourlyLimit: 600,
      handle: () => requireProvider(providers.translator).listLanguages(),
    }),

    translateText: createOpenCallable('translateText', {
      schema: textTranslationInputSchema,
      async handle({ sourceText, sourceLang, targetLang }, session) {
        if (!session && countCharacters(sourceText) > MAX_TRANSLATION_LENGTH)
          throw new AppError('invalid-input', 'sourceText');
        const [resultText] = await translateTexts([sourceText], sourceLang, targetLang);
        if (!resultText) throw new AppError('no-translation');
        return { resultText };
      },
    }),

    translateGuide: createOpenCallable('translateGuide', {
      schema: guideTranslationInputSchema,
      handle: ({ guideId, targetLang }) =>
        getGuideTranslation(guideId, targetLang, (texts) =>
          translateTexts(texts, CONTENT_LANGUAGE, targetLang),
        ),
    }),
  };
}
