import * as fc from 'fast-check';

import { markGlossaryTerms } from '../../../models/glossary';
import { getBlockText, parseMarkdown, toListBlocks } from '../../../models/markdown';
import { assertProperty, unicodeTextArbitrary } from '../support/properties';

const TERMS = [
  { id: 'sin', term: 'SIN', aliases: ['Social Insurance Number'] },
  { id: 'letter', term: 'SIN letter', aliases: [] },
  { id: 'prefecture', term: 'Préfecture', aliases: [] },
  { id: 'pension', term: '401(k)', aliases: [] },
];

function listMarkedTexts(markdown, terms = TERMS) {
  const spans = markGlossaryTerms(parseMarkdown(markdown), terms).flatMap((block) => block.spans);
  return spans.filter((span) => span.termId).map((span) => span.text);
}

describe('markGlossaryTerms', () => {
  it.each([
    [
      'only the first use of a term or its alias',
      'A Social Insurance Number.\n\nYour SIN.',
      ['Social Insurance Number'],
    ],
    ['the longest term', 'Keep the SIN letter.', ['SIN letter']],
    ['a term with a lower-case first letter', 'Go to the préfecture.', ['préfecture']],
    ['a term with regular expression syntax', 'Join the 401(k) plan.', ['401(k)']],
    ['no ordinary word that spells an acronym', 'It is no sin.', []],
    ['no part of a longer word', 'SINCE ÉSIN', []],
    ['nothing in a heading or a link', '## SIN\n\n[SIN](https://example.org)', []],
  ])('marks %s', (_description, markdown, expected) => {
    expect(listMarkedTexts(markdown)).toEqual(expected);
  });

  it('marks nothing with an empty glossary', () => {
    expect(listMarkedTexts('Your SIN.', [])).toEqual([]);
  });

  it('keeps a marked term bold', () => {
    expect(markGlossaryTerms(parseMarkdown('**SIN**'), TERMS)[0].spans).toContainEqual({
      text: 'SIN',
      isBold: true,
      termId: 'sin',
    });
  });

  it('never changes the text', () => {
    const wordArbitrary = fc.oneof(unicodeTextArbitrary, fc.constantFrom(...TERMS.map(({ term }) => term)));
    assertProperty(
      fc.property(fc.array(wordArbitrary), (words) => {
        const text = words.join(' ');
        expect(markGlossaryTerms(toListBlocks([text]), TERMS).map(getBlockText)).toEqual([text]);
      }),
    );
  });
});
