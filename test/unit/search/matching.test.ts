import * as fc from 'fast-check';

import { MAX_QUERY_LENGTH, type SearchIndex } from '../../../models/search/SearchIndex';

import { buildIndexOfTitles, searchTitles } from './support/buildIndex';

const TITLES = [
  'Bürgeramt',
  'إِقامة',
  'sağlık',
  'Bank account',
  'Electricity',
  'Pharmacy',
  'Health',
  'Naturalisation',
  'Dentist',
  'Eviction',
  'Children',
  'Stolen papers',
  'Green card',
  'Jobcenter',
  'Form I-94',
  'Careers in IT',
  'Entering the U.S.',
  'Whey',
  'Power',
];
let index: SearchIndex;

beforeAll(async () => {
  index = await buildIndexOfTitles(TITLES);
});

describe('matching', () => {
  it.each([
    ['an umlaut typed as two letters', 'buergeramt', 'Bürgeramt'],
    ['capitals', 'BÜRGERAMT', 'Bürgeramt'],
    ['a missing accent', 'burgeramt', 'Bürgeramt'],
    ['a decomposed accent', 'Bu\u0308rgeramt', 'Bürgeramt'],
    ['Arabic letter variants', 'اقامه', 'إِقامة'],
    ['Turkish typed in ASCII', 'saglik', 'sağlık'],
    ['a transposition in a short word', 'bnak', 'Bank account'],
    ['a missing letter', 'helth', 'Health'],
    ['a typo in a suffix that stemming removes', 'electricty', 'Electricity'],
    ['two typos in a long word', 'natralisaton', 'Naturalisation'],
    ['a word spelt by sound', 'farmasy', 'Pharmacy'],
    ['American spelling', 'naturalization', 'Naturalisation'],
    ['an unfinished last word', 'where is the phar', 'Pharmacy'],
    ['an unfinished word with an umlaut as two letters', 'buerg', 'Bürgeramt'],
    ['two words typed as one', 'greencard', 'Green card'],
    ['one word typed as two', 'job center', 'Jobcenter'],
    ['a form number without its hyphen', 'i94', 'Form I-94'],
    ['a form number with a space', 'i 94', 'Form I-94'],
    ['an irregular verb form', 'someone stole it', 'Stolen papers'],
    ['a synonym', 'my kids', 'Children'],
    ['an everyday word', 'toothache', 'Dentist'],
    ['an everyday phrase', 'they kicked me out', 'Eviction'],
    ['an acronym that is also a stop word', 'what about IT', 'Careers in IT'],
    ['an acronym without its dots', 'US', 'Entering the U.S.'],
  ])('accepts %s', (_, query, expectedTitle) => {
    expect(searchTitles(index, query)).toEqual([expectedTitle]);
  });

  it.each([
    ['an empty query', ''],
    ['punctuation', '?!'],
    ['an emoji', '🙂'],
    ['random letters', 'asdfgh qwerty zzz'],
    ['stop words', 'what is it'],
    ['stop words typed with caps lock on', 'WHAT IS IT'],
    ['a misspelt stop word', 'wher is'],
    ['a prefix followed by a space', 'phar '],
    ['a word that differs in its first letter', 'tower'],
    ['names of object properties', 'constructor __proto__'],
  ])('finds nothing for %s', (_, query) => {
    expect(index.search(query)).toEqual({ articles: [], definitions: [] });
  });

  it('ignores text beyond MAX_QUERY_LENGTH', () => {
    expect(searchTitles(index, `${' '.repeat(MAX_QUERY_LENGTH)}pharmacy`)).toEqual([]);
  });

  it('returns each article at most once for any input', () => {
    const word = fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom(...TITLES));
    const property = fc.property(fc.array(word), (words) => {
      const titles = searchTitles(index, words.join(' '));
      expect(titles).toEqual([...new Set(titles)]);
    });
    fc.assert(property, { seed: 1 });
  });
});
