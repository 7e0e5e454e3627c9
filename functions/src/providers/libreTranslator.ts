import { z } from 'zod';

import { AppError, type ErrorCode } from '../../../models/errors';
import { translationLanguageSchema } from '../../../models/translation';

import { fetchFromService, type ServiceAddress } from './fetchFromService';
import type { Translator } from './types';

// LibreTranslate localises its error text, so only the status can be relied on.
const ERROR_CODES_BY_STATUS: Record<number, ErrorCode> = {
  400: 'unsupported-language',
  403: 'not-available',
  429: 'busy',
};

export function createLibreTranslator({
  apiKey,
  ...service
}: ServiceAddress & { apiKey?: string }): Translator {
  async function fetchJson(path: string, init?: RequestInit): Promise<unknown> {
    const response = await fetchFromService(service, path, init);
    if (response.ok) return response.json;
    const code = ERROR_CODES_BY_STATUS[response.status];
    throw code
      ? new AppError(code)
      : new Error(`The translator answered ${path} with status ${response.status}`);
  }

  return {
    async listLanguages() {
      return z.array(translationLanguageSchema).parse(await fetchJson('/languages'));
    },

    async translateTexts(texts, source, target) {
      const body = await fetchJson('/translate', {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ q: texts, source, target, format: 'text', api_key: apiKey || undefined }),
      });
      return z.object({ translatedText: z.array(z.string()).length(texts.length) }).parse(body)
        .translatedText;
    },
  };
}
