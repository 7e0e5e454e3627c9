import type { Translator } from '../../functions/src/providers/types';
import { AppError } from '../../models/errors';
import { INTERFACE_LANGUAGES, LANGUAGE_INFO } from '../../models/languages';
import { foldText } from '../../models/text';
import { AUTO_DETECT } from '../../models/translation';

import guidePhrases from './guidePhrases.json';
import phrasebook from './phrasebook.json';

const PHRASES: Record<string, string>[] = [...phrasebook, ...guidePhrases];

function toLookupKey(text: string): string {
  return foldText(text).replace(/[^\p{L}\p{N}]/gu, '');
}

function translatePhrase(text: string, sourceLang: string, targetLang: string): string {
  const phrase = PHRASES.find((candidate) =>
    Object.entries(candidate).some(
      ([language, wording]) =>
        [AUTO_DETECT, language].includes(sourceLang) && toLookupKey(wording) === toLookupKey(text),
    ),
  );
  const translation = phrase?.[targetLang];
  if (!translation) throw new AppError('no-translation');
  return translation;
}

/** Stands in for LibreTranslate. It refuses a text that it does not know, and never invents one. */
export const phrasebookTranslator: Translator = {
  listLanguages: async () =>
    INTERFACE_LANGUAGES.map((code) => ({
      code,
      name: LANGUAGE_INFO[code].nativeName,
      targets: [...INTERFACE_LANGUAGES],
    })),
  translateTexts: async (texts, sourceLang, targetLang) =>
    texts.map((text) => translatePhrase(text, sourceLang, targetLang)),
};
