import { readFileSync } from 'node:fs';

import { parse } from 'yaml';

import { listArticles } from '../../../models/search/articleDocuments';
import { type ArticleMatch, SearchIndex } from '../../../models/search/SearchIndex';
import { loadContent } from '../../../scripts/content/loadContent';

const MIN_SUCCESS_RATE = 0.9;
const { packs, globalScamArticles } = loadContent('content');

function getSlug({ article }: ArticleMatch) {
  return article.id.replace(/^[a-z]+-/i, '');
}

describe.each(packs)('newcomer questions about $country.name', (countryPack) => {
  const pack = { ...countryPack, scamArticles: [...countryPack.scamArticles, ...globalScamArticles] };
  const slugsByQuestion: Record<string, string[]> = parse(
    readFileSync(`test/unit/search/questions/${pack.country.code}.yaml`, 'utf8'),
  );
  let index: SearchIndex;

  beforeAll(async () => {
    index = await SearchIndex.build(pack);
  });

  function searchFirstThree(query: string) {
    return index.search(query).articles.slice(0, 3).map(getSlug);
  }

  it('are labelled only with articles that exist', () => {
    const slugs = listArticles(pack).map(getSlug);
    const expectedSlugs = Object.values(slugsByQuestion).flat();
    expect(expectedSlugs.filter((slug) => !slugs.includes(slug))).toEqual([]);
  });

  it('have a right article in the first three rows 9 times in 10', () => {
    const cases = Object.entries(slugsByQuestion);
    const successes = cases.filter(([question, expectedSlugs]) =>
      searchFirstThree(question).some((slug) => expectedSlugs.includes(slug)),
    );
    expect(successes.length / cases.length).toBeGreaterThanOrEqual(MIN_SUCCESS_RATE);
  });

  it('find every guide, benefit and scam article by its title', () => {
    const missedArticles = listArticles(pack).filter(
      (match) => !searchFirstThree(match.article.title).includes(getSlug(match)),
    );
    expect(missedArticles.map(getSlug)).toEqual([]);
  });

  it.each([
    ['my husband hit me', /abuse|violence/],
    ['i want to kill myself', /mental-health/],
    ['i dont want to live anymore', /mental-health/],
    ['i want to die', /mental-health/],
    ['my child is not breathing', /urgent-care|doctors/],
    ['nowhere to sleep tonight', /shelter|homelessness|losing-your-home/],
  ])('always find help for the crisis "%s"', (question, expectedSlug) => {
    expect(searchFirstThree(question)).toContainEqual(expect.stringMatching(expectedSlug));
  });
});
