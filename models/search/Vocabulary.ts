import SearchableMap from 'minisearch/SearchableMap';

import { foldText } from '../text';

import { foldUmlautDigraphs, listTranspositions, toPhoneticKey } from './spelling';
import { tokenize, toTerm } from './terms';

const MAX_COMPLETION_COUNT = 4;
const MAX_CORRECTION_COUNT = 2;
const MIN_COMPLETION_LENGTH = 2;
const MIN_COMPOUND_PART_LENGTH = 3;
// Short words lie so close together that a looser correction would turn any input into some word.
const MIN_ONE_EDIT_LENGTH = 3;
const MIN_PHONETIC_LENGTH = 4;
const MIN_SUBSTITUTION_LENGTH = 5;
const MIN_TWO_EDIT_LENGTH = 9;

interface WordEntry {
  /** `null` for a stop word, so that a misspelt stop word is corrected and then ignored. */
  term: string | null;
  count: number;
}

/** The words of one pack as they are spelt. Stems would hide typos: "electricty" is far from "electr". */
export class Vocabulary {
  private readonly entriesByToken = new Map<string, WordEntry>();
  private readonly entriesByWord = new SearchableMap<WordEntry>();
  private readonly wordsByPhoneticKey = new Map<string, string[]>();
  private readonly terms = new Set<string | null>();

  /** Records the words of `text` and returns its terms. Each distinct token is stemmed only once. */
  addText(text: string): string[] {
    const terms: string[] = [];
    for (const token of tokenize(text)) {
      const entry = this.entriesByToken.get(token) ?? this.addToken(token);
      entry.count += 1;
      if (entry.term) terms.push(entry.term);
    }
    return terms;
  }

  hasTerm(term: string): boolean {
    return this.terms.has(term);
  }

  hasWord(word: string): boolean {
    return this.entriesByWord.has(word);
  }

  /** Returns the terms of the most frequent words that start with `prefix`. */
  findCompletions(prefix: string): string[] {
    if (prefix.length < MIN_COMPLETION_LENGTH) return [];
    const spellings = [prefix, foldUmlautDigraphs(prefix)];
    const wordsBySpelling = spellings.map((spelling) => [...this.entriesByWord.atPrefix(spelling).keys()]);
    return this.rankTerms(wordsBySpelling.find((words) => words.length > 0) ?? [])
      .filter((term) => term !== null)
      .slice(0, MAX_COMPLETION_COUNT);
  }

  /** Returns the terms of the most frequent words that `word` may be a misspelling of. */
  findCorrections(word: string): string[] {
    const terms = this.rankTerms(this.findSimilarWords(word));
    if (terms[0] === null) return [];
    return terms.filter((term) => term !== null).slice(0, MAX_CORRECTION_COUNT);
  }

  /** Splits "greencard" into two known words. Returns no words when there is no such split. */
  splitCompound(word: string): string[] {
    for (let index = MIN_COMPOUND_PART_LENGTH; index <= word.length - MIN_COMPOUND_PART_LENGTH; index += 1) {
      const parts = [word.slice(0, index), word.slice(index)];
      if (parts.every((part) => this.hasWord(part))) return parts;
    }
    return [];
  }

  private addToken(token: string): WordEntry {
    const word = foldText(token);
    const term = toTerm(token);
    const wordEntry = this.entriesByWord.get(word) ?? this.addWord(word);
    // The acronym "IT" has a term, while the word "it" has none.
    const entry = wordEntry.term === term ? wordEntry : { term, count: 0 };
    this.entriesByToken.set(token, entry);
    this.terms.add(term);
    return entry;
  }

  private addWord(word: string): WordEntry {
    const entry = { term: toTerm(word), count: 0 };
    const phoneticKey = toPhoneticKey(word);
    this.entriesByWord.set(word, entry);
    this.wordsByPhoneticKey.set(phoneticKey, [...(this.wordsByPhoneticKey.get(phoneticKey) ?? []), word]);
    return entry;
  }

  private findSimilarWords(word: string): string[] {
    if (word.length < MIN_ONE_EDIT_LENGTH || /\d/.test(word)) return [];
    const closeWords = this.findWordsWithinOneEdit(word);
    if (word.length < MIN_PHONETIC_LENGTH) return closeWords;
    const homophones = this.wordsByPhoneticKey.get(toPhoneticKey(word)) ?? [];
    const closeHomophones = closeWords.filter((candidate) => homophones.includes(candidate));
    const bestWords = [closeHomophones, closeWords, homophones].find((words) => words.length > 0);
    return bestWords ?? (word.length >= MIN_TWO_EDIT_LENGTH ? this.findWordsWithinDistance(word, 2) : []);
  }

  private findWordsWithinOneEdit(word: string): string[] {
    const isPlausible = ({ length }: string): boolean =>
      length >= (length === word.length ? MIN_SUBSTITUTION_LENGTH : MIN_ONE_EDIT_LENGTH);
    return [
      ...listTranspositions(word).filter((candidate) => this.hasWord(candidate)),
      ...this.findWordsWithinDistance(word, 1).filter(isPlausible),
    ];
  }

  /** People rarely mistype the first letter, and ignoring it would turn "tower" into "power". */
  private findWordsWithinDistance(word: string, maxDistance: number): string[] {
    return [...this.entriesByWord.fuzzyGet(word, maxDistance).keys()].filter(
      (candidate) => candidate[0] === word[0],
    );
  }

  private rankTerms(words: string[]): (string | null)[] {
    const entries = words.flatMap((word) => this.entriesByWord.get(word) ?? []);
    entries.sort((first, second) => second.count - first.count);
    return [...new Set(entries.map(({ term }) => term))];
  }
}
