import { stemmer } from 'stemmer';

import { foldText } from '../text';

import { EQUIVALENT_WORDS } from './lexicon/equivalentWords';
import { parseWordList } from './lexicon/parseList';
import { STOP_WORDS } from './lexicon/stopWords';
import { foldUmlautDigraphs } from './spelling';

const MAX_PAIR_DISTANCE = 2;
// The stemmer would merge each with a word of another meaning, such as "universal" with "university".
const UNSTEMMED_WORDS = new Set(
  parseWordList('accountant customs employer naturalization officer parental universal'),
);

/** Splits text into words as written, with case and accents. "I-94" and "U.S." each give one token. */
export function tokenize(text: string): string[] {
  return (
    text
      .replace(/n['’`]t\b/gi, 'nt')
      .replace(/['’`](s|m|d|ll|re|ve)\b/gi, '')
      .replace(/(^|[\s(])([a-z])(?:[-&]|\.(?=[a-z]\b))/gi, '$1$2')
      .match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}\p{Cf}]*/gu) ?? []
  );
}

/**
 * Returns `null` for a stop word, unless capitals mark it as an acronym ("IT").
 * "Buergeramt" and "Bürgeramt" give the same term.
 */
export function toTerm(token: string): string | null {
  const word = foldText(token);
  if (STOP_WORDS.has(word)) return /^[A-Z]{2,3}$/.test(token) ? token : null;
  const baseWord = EQUIVALENT_WORDS.get(word) ?? word;
  // The stemmer reads the last letter of "IRS" or "DHS" as a plural.
  if (UNSTEMMED_WORDS.has(baseWord) || /^..s$/.test(baseWord)) return baseWord;
  return foldUmlautDigraphs(stemmer(baseWord));
}

export function toTerms(text: string): string[] {
  return tokenize(text).flatMap((token) => toTerm(token) ?? []);
}

/** Gives one term for each two nearby terms, in either order: "rent deposit" equals "deposit for the rent". */
export function toPairTerms(terms: string[]): string[] {
  return terms.flatMap((first, index) =>
    terms
      .slice(index + 1, index + 1 + MAX_PAIR_DISTANCE)
      .map((second) => (first < second ? `${first}+${second}` : `${second}+${first}`)),
  );
}
