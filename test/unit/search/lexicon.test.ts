import { EQUIVALENT_WORDS } from '../../../models/search/lexicon/equivalentWords';
import { THESAURUS } from '../../../models/search/lexicon/thesaurus';
import { toTerms } from '../../../models/search/terms';

const thesaurusItems = THESAURUS.flatMap(({ items }) => items);

describe('lexicon', () => {
  it('has no thesaurus item that loses a word to the stop list', () => {
    expect(thesaurusItems.filter((item) => toTerms(item).length !== item.split(' ').length)).toEqual([]);
  });

  it('has no thesaurus phrase longer than the two words that are looked up', () => {
    expect(thesaurusItems.filter((item) => toTerms(item).length > 2)).toEqual([]);
  });

  it('maps each equivalent word in one step', () => {
    expect([...EQUIVALENT_WORDS.values()].filter((word) => EQUIVALENT_WORDS.has(word))).toEqual([]);
  });
});
