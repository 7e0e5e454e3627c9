import { stemmer } from 'stemmer';

import { foldText } from '../text';
import { STOP_WORDS } from './stopWords';

export function splitIntoWords(text: string): string[] {
  return (
    foldText(text)
      .replace(/n['’]t\b/g, ' not')
      .replace(/['’](s|m|d|ll|re|ve)\b/g, '')
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

/** Returns `null` for a stop word. "Buergeramt" and "Bürgeramt" give the same term. */
export function toSearchTerm(word: string): string | null {
  return STOP_WORDS.has(word) ? null : stemmer(word).replace(/([aou])e/g, '$1');
}
