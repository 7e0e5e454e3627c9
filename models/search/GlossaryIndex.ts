import type { GlossaryTerm } from '../content';
import { foldText } from '../text';

import { tokenize } from './terms';
import type { Vocabulary } from './Vocabulary';

const MIN_PREFIX_LENGTH = 3;

interface GlossaryName {
  entry: GlossaryTerm;
  terms: string[];
  compactText: string;
}

function toCompactText(text: string): string {
  return foldText(tokenize(text).join(''));
}

function containsSequence(termsByWord: string[][], sequence: string[]): boolean {
  return (
    sequence.length > 0 &&
    termsByWord.some((_, start) =>
      sequence.every((term, offset) => termsByWord[start + offset]?.includes(term)),
    )
  );
}

export class GlossaryIndex {
  private readonly names: GlossaryName[];

  constructor(entries: GlossaryTerm[], vocabulary: Vocabulary) {
    this.names = entries.flatMap((entry) =>
      [entry.term, ...entry.aliases].map((name) => ({
        entry,
        terms: vocabulary.addText(name),
        compactText: toCompactText(name),
      })),
    );
  }

  /** Returns the entries whose name equals the query, then those inside it, then those that it begins. */
  findEntries(query: string, termsByWord: string[][]): GlossaryTerm[] {
    const compactQuery = toCompactText(query);
    const isPrefix = compactQuery.length >= MIN_PREFIX_LENGTH && termsByWord.length > 0;
    const names = [
      ...this.names.filter(({ compactText }) => compactText === compactQuery),
      ...this.names
        .filter(({ terms }) => containsSequence(termsByWord, terms))
        .sort((first, second) => second.terms.length - first.terms.length),
      ...this.names.filter(({ compactText }) => isPrefix && compactText.startsWith(compactQuery)),
    ];
    return [...new Set(names.map(({ entry }) => entry))];
  }
}
