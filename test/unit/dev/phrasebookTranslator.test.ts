import { join } from 'node:path';

import guidePhrases from '../../../dev/functions/guidePhrases.json';
import { phrasebookTranslator } from '../../../dev/functions/phrasebookTranslator';
import { getBlockText, parseMarkdown } from '../../../models/markdown';
import { loadContent } from '../../../scripts/content/loadContent';

const CONTENT_DIRECTORY = join(__dirname, '../../../content');
const GUIDE_ID = 'CA-social-insurance-number';
const UNKNOWN_TEXT = 'This sentence is not in the phrasebook.';

/** Returns the texts that the `translateGuide` callable sends to the translator. */
function readGuideTexts() {
  const guides = loadContent(CONTENT_DIRECTORY, ['CA']).packs.flatMap((pack) => pack.guides);
  const guide = guides.find(({ id }) => id === GUIDE_ID);
  if (!guide) throw new Error(`Guide ${GUIDE_ID} not found in ${CONTENT_DIRECTORY}`);
  const blockTexts = parseMarkdown(guide.body).map(getBlockText);
  return [guide.title, guide.summary, guide.appliesTo ?? '', ...blockTexts].filter(Boolean);
}

describe('phrasebookTranslator', () => {
  const guideTexts = readGuideTexts();

  it('holds the current English text of the Social Insurance Number guide', () => {
    expect(guidePhrases.map((phrase) => phrase.en)).toEqual(guideTexts);
  });

  it('translates that whole guide into Spanish', async () => {
    const translations = await phrasebookTranslator.translateTexts(guideTexts, 'en', 'es');

    expect(translations).toEqual(guidePhrases.map((phrase) => phrase.es));
  });

  it('leaves no text of the guide in English', async () => {
    const translations = await phrasebookTranslator.translateTexts(guideTexts, 'en', 'es');

    expect(translations.filter((text) => guideTexts.includes(text))).toEqual([]);
  });

  it.each([
    ['an unknown text', [UNKNOWN_TEXT], 'es'],
    ['a batch that holds one unknown text', [...guideTexts, UNKNOWN_TEXT], 'es'],
    ['the guide in a language that has no phrases for it', guideTexts, 'fr'],
  ])('refuses %s', async (_description, texts, targetLang) => {
    await expect(phrasebookTranslator.translateTexts(texts, 'en', targetLang)).rejects.toMatchObject({
      code: 'no-translation',
    });
  });
});
