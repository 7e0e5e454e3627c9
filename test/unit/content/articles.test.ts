import { getGlobalScamId, MOVERS, TOPICS } from '../../../models/content';
import { toDialUrl } from '../../../models/links';
import { getBlockText, parseMarkdown } from '../../../models/markdown';
import { foldText } from '../../../models/text';
import { listIds } from '../support/builders';
import { content, COUNTRY_CODES, getPack } from '../support/publishedContent';

function countWords({ body }) {
  return parseMarkdown(body).map(getBlockText).join(' ').split(/\s+/).length;
}

function listSentences({ body }) {
  return parseMarkdown(body)
    .filter((block) => block.kind !== 'heading')
    .flatMap((block) => foldText(getBlockText(block)).split(/(?<=[.!?])\s+/));
}

describe.each(COUNTRY_CODES)('the content of %s', (countryCode) => {
  const pack = getPack(countryCode);
  const guides = pack.guides.filter((guide) => guide.published);

  it('has 30 or more published guides', () => {
    expect(guides.length).toBeGreaterThanOrEqual(30);
  });

  it.each([[8, 'benefits'], [5, 'scamArticles'], [25, 'glossaryTerms']])('has %i or more %s', (minCount, collection) => {
    expect(pack[collection].length).toBeGreaterThanOrEqual(minCount);
  });

  it('has 3 or more guides on each topic', () => {
    expect(TOPICS.filter((topic) => guides.filter((guide) => guide.topic === topic).length < 3)).toEqual([]);
  });

  it('has one start-here guide per mover', () => {
    expect(guides.flatMap((guide) => guide.startHereFor ?? []).sort()).toEqual([...MOVERS].sort());
  });

  it('keeps each guide between 250 and 600 words', () => {
    const lengths = guides.map((guide) => ({ id: guide.id, wordCount: countWords(guide) }));
    expect(lengths.filter(({ wordCount }) => wordCount < 250 || wordCount > 600)).toEqual([]);
  });

  it('refers only to published guides', () => {
    const references = [...guides.flatMap((guide) => guide.related), ...[...pack.glossaryTerms, ...pack.journeySteps].flatMap(({ guide }) => guide ?? [])];
    expect(listIds(guides)).toEqual(expect.arrayContaining(references));
  });

  it('lists an emergency number first, and help numbers too', () => {
    const kinds = pack.country.emergencyNumbers.map(({ kind }) => kind);
    expect([...new Set(kinds)]).toEqual(['emergency', 'help']);
  });
});

it.each([['AU', 'tel:000'], ['CA', 'tel:911'], ['DE', 'tel:112'], ['FR', 'tel:112'], ['GB', 'tel:999'], ['US', 'tel:911']])('dials the main emergency number of %s as %s', (countryCode, expected) => {
  expect(toDialUrl(getPack(countryCode).country.emergencyNumbers[0].number)).toBe(expected);
});

it.each(['advance-payment', 'gift-cards', 'crypto', 'sign-in-code', 'passport', 'fake-rental', 'fake-job'])('has the global scam article %s, which the app links to', (slug) => {
  expect(listIds(content.globalScamArticles)).toContain(getGlobalScamId(slug));
});

it("repeats under 3% of the guides' sentences in three or more guides", () => {
  const sentences = content.packs.flatMap((pack) => pack.guides).flatMap((guide) => [...new Set(listSentences(guide))]);
  const guideCounts = new Map();
  for (const sentence of sentences) guideCounts.set(sentence, (guideCounts.get(sentence) ?? 0) + 1);
  const repeatedSentences = sentences.filter((sentence) => guideCounts.get(sentence) >= 3);
  expect(repeatedSentences.length / sentences.length).toBeLessThan(0.03);
});
