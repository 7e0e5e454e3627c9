import type { Country } from '../content';
import { foldText } from '../text';

import { EQUIVALENT_WORDS } from './lexicon/equivalentWords';
import { STOP_WORDS } from './lexicon/stopWords';
import { THESAURUS } from './lexicon/thesaurus';
import { WEAK_WORDS } from './lexicon/weakWords';
import { findRelatedTerms } from './relatedTerms';
import { tokenize, toPairTerms, toTerm } from './terms';
import type { Vocabulary } from './Vocabulary';

/** Relative to a word that matches as typed. */
const WEIGHTS = {
  completion: 0.9,
  correction: 0.8,
  relatedToPhrase: 0.85,
  relatedToWord: 0.65,
  pair: 0.35,
  weakWord: 0.4,
};

/** Alternative readings of one part of a query, likeliest first. */
export type Clause = { term: string; weight: number }[];

export interface ParsedQuery {
  /** For each recognised word that is not a stop word, the terms that it may stand for, likeliest first. */
  termsByWord: string[][];
  clauses: Clause[];
}

function toClause(terms: string[], weight = 1): Clause {
  return terms.map((term) => ({ term, weight }));
}

function listBigrams(items: string[]): string[][] {
  return items.slice(1).map((_, index) => items.slice(index, index + 2));
}

/** Turns what a person typed into weighted terms of one pack's vocabulary. */
export class QueryParser {
  private readonly weakTerms: ReadonlySet<string>;

  constructor(
    private readonly vocabulary: Vocabulary,
    country: Country,
  ) {
    // A word of the lexicon is spelt correctly even when no article uses it.
    const equivalentWords = [...EQUIVALENT_WORDS].flat();
    const thesaurusWords = THESAURUS.flatMap(({ items }) => items);
    vocabulary.addText([...STOP_WORDS, ...equivalentWords, ...thesaurusWords].join(' '));
    this.weakTerms = new Set(
      vocabulary.addText([...WEAK_WORDS, country.code, country.name, ...country.aliases].join(' ')),
    );
  }

  parse(query: string): ParsedQuery {
    // In a sentence typed with caps lock on, capitals do not mark acronyms.
    const isCapsLockOn = query === query.toUpperCase() && tokenize(query).length > 2;
    const tokens = tokenize(isCapsLockOn ? query.toLowerCase() : query);
    const unfinishedIndex = /[\p{L}\p{M}]$/u.test(query) ? tokens.length - 1 : -1;
    const wordClauses = tokens.flatMap((token, index) => this.parseToken(token, index === unfinishedIndex));
    const likeliestTerms = wordClauses.flatMap(([likeliest]) => likeliest?.term ?? []);

    return {
      termsByWord: wordClauses.map((clause) => clause.map(({ term }) => term)),
      clauses: [
        ...[...wordClauses, ...this.findJoinedWords(tokens)].map((clause) => this.expandClause(clause)),
        ...listBigrams(likeliestTerms).map((phrase) =>
          toClause(findRelatedTerms(...phrase), WEIGHTS.relatedToPhrase),
        ),
        ...toPairTerms(likeliestTerms).map((term) => toClause([term], WEIGHTS.pair)),
      ],
    };
  }

  /** Returns one clause for a word, two for a compound, and none for a stop word or an unknown word. */
  private parseToken(token: string, mayBeUnfinished: boolean): Clause[] {
    const term = toTerm(token);
    if (term === null) return [];
    const word = foldText(token);
    if (this.vocabulary.hasWord(word)) return [toClause([term])];

    const completions = toClause(
      mayBeUnfinished ? this.vocabulary.findCompletions(word) : [],
      WEIGHTS.completion,
    );
    if (this.vocabulary.hasTerm(term)) return [[...toClause([term]), ...completions]];
    if (completions.length > 0) return [completions];

    const corrections = this.vocabulary.findCorrections(word);
    if (corrections.length > 0) return [toClause(corrections, WEIGHTS.correction)];
    return this.vocabulary.splitCompound(word).flatMap((part) => this.parseToken(part, false));
  }

  /** Reads "day care" as "daycare" too. */
  private findJoinedWords(tokens: string[]): Clause[] {
    return listBigrams(tokens)
      .map((bigram) => foldText(bigram.join('')))
      .filter((word) => this.vocabulary.hasWord(word))
      .flatMap((word) => this.parseToken(word, false));
  }

  private expandClause(clause: Clause): Clause {
    return clause.flatMap(({ term, weight }) => {
      const isWeak = this.weakTerms.has(term) || /^\d{1,2}$/.test(term);
      return [
        { term, weight: isWeak ? weight * WEIGHTS.weakWord : weight },
        ...toClause(findRelatedTerms(term), weight * WEIGHTS.relatedToWord),
      ];
    });
  }
}
