import type { SearchIndex } from '../../../models/search/SearchIndex';

import { buildIndex, searchTitles } from './support/buildIndex';

let index: SearchIndex;

beforeAll(async () => {
  index = await buildIndex({
    guides: [{ title: 'Deposits' }],
    glossaryTerms: [
      { term: 'Anmeldung' },
      { term: 'Abmeldung' },
      { term: 'Karte' },
      { term: 'Blaue Karte EU', aliases: ['Blue Card'] },
      { term: 'Kaution', guide: 'Deposits' },
      { term: 'ARE' },
    ],
  });
});

function searchDefinitions(query: string) {
  return index.search(query).definitions.map(({ term }) => term);
}

describe('glossary search', () => {
  it.each([
    ['its name', 'anmeldung', 'Anmeldung'],
    ['a sentence', 'what does kaution mean', 'Kaution'],
    ['an alias', 'blue card', 'Blaue Karte EU'],
    ['a prefix', 'anm', 'Anmeldung'],
    ['a prefix at the end of a sentence', 'what is anmel', 'Anmeldung'],
    ['the first word of its name', 'blaue', 'Blaue Karte EU'],
    ['a typo', 'anmledung', 'Anmeldung'],
    ['a name that is also a stop word', 'are', 'ARE'],
  ])('finds a definition from %s', (_, query, expectedTerm) => {
    expect(searchDefinitions(query)).toEqual([expectedTerm]);
  });

  it('does not read a stop word in a sentence as a name', () => {
    expect(searchDefinitions('what are deposits')).toEqual([]);
  });

  it('puts the longer of two overlapping names first', () => {
    expect(searchDefinitions('my blaue karte eu')).toEqual(['Blaue Karte EU', 'Karte']);
  });

  it('returns at most two definitions', () => {
    expect(searchDefinitions('anmeldung abmeldung kaution')).toHaveLength(2);
  });

  it('finds the guide that a term links to', () => {
    expect(searchTitles(index, 'kaution')).toEqual(['Deposits']);
  });
});
