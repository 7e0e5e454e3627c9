import { getBlockText, parseMarkdown, splitIntoSections } from '../../../models/markdown';

function listTexts(markdown) {
  return parseMarkdown(markdown).map(getBlockText);
}

describe('parseMarkdown', () => {
  it('gives three paragraphs and a list in reading order', () => {
    expect(listTexts('One.\n\nTwo.\n\n- Passport\n- Visa\n\nThree.')).toEqual([
      'One.',
      'Two.',
      'Passport',
      'Visa',
      'Three.',
    ]);
  });

  it('numbers an ordered list from its first number', () => {
    expect(parseMarkdown('3. Book\n3. Go\n\n- Wait')).toMatchObject([
      { kind: 'listItem', number: 3 },
      { kind: 'listItem', number: 4 },
      { kind: 'listItem', number: null },
    ]);
  });

  it.each([
    ['a wrapped line', 'One\ntwo', ['One two']],
    ['signs that HTML would escape', `A&E isn't "free" if 1 < 2`, [`A&E isn't "free" if 1 < 2`]],
    ['emphasis, code and escapes', '*Dial* `112` \\*', ['Dial 112 *']],
    ['a nested list', '- Papers\n  - Visa\n- Money', ['Papers', 'Visa', 'Money']],
    ['a task list', '- [ ] Visa\n- [x] Flight', ['Visa', 'Flight']],
    ['a loose task list', '- [ ] Visa\n\n- [x] Flight', ['Visa', 'Flight']],
    ['a quotation and a rule', '> Note\n\n---\n\nEnd', ['Note', 'End']],
  ])('keeps the text of %s', (_description, markdown, expected) => {
    expect(listTexts(markdown)).toEqual(expected);
  });

  it('keeps bold inside a link', () => {
    expect(parseMarkdown('[**Apply**](https://example.org)')[0].spans).toEqual([
      { text: 'Apply', isBold: true, url: 'https://example.org' },
    ]);
  });

  it.each(['http://example.org', 'javascript:alert(1)'])('shows a link to %s as plain text', (url) => {
    expect(parseMarkdown(`[Apply](${url})`)[0].spans).toEqual([{ text: 'Apply' }]);
  });
});

it('splits an article into an untitled opening and one section per heading', () => {
  const sections = splitIntoSections(parseMarkdown('Opening.\n\n## Steps\n\n1. Book\n2. Go'));
  expect(sections.map(({ title, blocks }) => [title, blocks.map(getBlockText)])).toEqual([
    [null, ['Opening.']],
    ['Steps', ['Book', 'Go']],
  ]);
});
