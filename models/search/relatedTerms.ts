import { THESAURUS } from './lexicon/thesaurus';
import { toTerms } from './terms';

function indexThesaurus(): Map<string, string[]> {
  const termsByPhrase = new Map<string, string[]>();
  for (const { head, items } of THESAURUS) {
    const headTerms = toTerms(head);
    for (const item of items) {
      const phrase = toTerms(item).join(' ');
      termsByPhrase.set(phrase, [...new Set([...(termsByPhrase.get(phrase) ?? []), ...headTerms])]);
    }
  }
  return termsByPhrase;
}

// Built on first use, because Home imports this module at start-up.
let relatedTermsByPhrase: Map<string, string[]> | undefined;

/** Looks up one term, or a phrase of two, in the thesaurus. */
export function findRelatedTerms(...terms: string[]): string[] {
  relatedTermsByPhrase ??= indexThesaurus();
  return (relatedTermsByPhrase.get(terms.join(' ')) ?? []).filter((term) => !terms.includes(term));
}
