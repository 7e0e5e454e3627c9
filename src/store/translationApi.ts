import { z } from 'zod';

import { guideTranslationSchema, translationLanguageSchema } from '../../models/translation';
import { callFunction } from '../services/firebase/callFunction';

import { api } from './api/api';
import { defineCachedQuery } from './api/cachedQuery';
import { defineCall } from './api/requests';

interface GuideTranslationArg {
  guideId: string;
  /** Part of the storage key, so that an edited guide is translated again. */
  guideVersion: string;
  targetLang: string;
}

export const { useTranslationLanguagesQuery, useGuideTranslationQuery, useTranslateTextMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      translationLanguages: build.query(
        defineCachedQuery({
          schema: z.array(translationLanguageSchema),
          retention: 'content',
          getKey: () => 'translationLanguages',
          fetch: () => callFunction('listTranslationLanguages', null),
        }),
      ),
      guideTranslation: build.query(
        defineCachedQuery({
          schema: guideTranslationSchema,
          // Which guides someone translated says much about them, so these go at sign-out.
          retention: 'personal',
          isImmutable: true,
          getKey: ({ guideId, guideVersion, targetLang }: GuideTranslationArg) =>
            `guideTranslation/${guideId}/${guideVersion}/${targetLang}`,
          fetch: ({ guideId, targetLang }) => callFunction('translateGuide', { guideId, targetLang }),
        }),
      ),
      translateText: build.mutation(defineCall('translateText')),
    }),
  });
