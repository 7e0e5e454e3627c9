import { buildDueRule } from '../support/builders';
import { buildJourneyFile, editFile, GUIDE_FILE, loadFiles, VALID_FILES } from '../support/contentFiles';

describe('a guide', () => {
  it.each([
    ['an unknown topic', 'topic: arrival', 'topic: visas', 'topic: '],
    ['a day that does not exist', '2027-01-08', '2027-02-30', 'lastReviewedAt: '],
    ['a source without HTTPS', 'https:', 'http:', 'sources.0.url: '],
    ['a misspelt field', 'keywords:', 'keyword:', 'top level: Unrecognized key: "keyword"'],
    ['a body in the front matter', 'keywords:', 'body:', 'body: '],
    ['a repeated field', 'keywords:', 'topic:', 'Map keys must be unique at line 5'],
    ['text that a comment would cut short', 'within 2 weeks', 'at desk #2', 'line 4: "#" starts a comment'],
    ['JavaScript front matter', '---', '---js', 'line 1: '],
    ['a table', '## Steps', 'a | b\n-- | --\n1 | 2', 'body: Unsupported markdown (table)'],
    ['an image', '## Steps', '![Form](form.png)', 'body: Unsupported markdown (image)'],
    ['an HTML comment', '## Steps', '<!-- Check this -->', 'body: Unsupported markdown (html)'],
    ['an unknown related guide', 'keywords: [Anmeldung]', 'related: [tax]', 'related: Unknown guide DE-tax'],
  ])('with %s is refused by file and field', (_description, searchText, replacement, expected) => {
    expect(() => loadFiles(editFile(GUIDE_FILE, searchText, replacement))).toThrow(`${GUIDE_FILE}: ${expected}`);
  });

  it('that is not UTF-8 is refused', () => {
    const bytes = Buffer.from(VALID_FILES[GUIDE_FILE], 'latin1');
    expect(() => loadFiles({ [GUIDE_FILE]: bytes })).toThrow(/registration\.md: .*utf-8/);
  });

  it('cannot be unpublished while a step links to it', () => {
    const files = editFile(GUIDE_FILE, 'keywords: [Anmeldung]', 'published: false');
    expect(() => loadFiles(files)).toThrow('DE/journey.yaml: register.guide: Guide DE-registration is not published');
  });

  it("cannot be a mover's second start-here guide", () => {
    const files = editFile(GUIDE_FILE, 'keywords: [Anmeldung]', 'startHereFor: studying');
    expect(() => loadFiles({ ...files, 'DE/guides/second.md': files[GUIDE_FILE] })).toThrow('DE/guides/second.md: startHereFor: ');
  });
});

describe('country.yaml', () => {
  it.each([
    ['an unquoted number, which would lose its zeros', "'112'", '000', 'emergencyNumbers.0.number: '],
    ['a misspelt nested field', 'note:', 'notes:', 'emergencyNumbers.0: Unrecognized key: "notes"'],
    ['an unknown time zone', 'Europe/Berlin', 'Europe/Bonn', 'timeZones.0: '],
  ])('is refused for %s', (_description, searchText, replacement, expected) => {
    expect(() => loadFiles(editFile('DE/country.yaml', searchText, replacement))).toThrow(`DE/country.yaml: ${expected}`);
  });
});

describe('journey.yaml', () => {
  it.each([
    ['0.due.source: Required when legal is true', [{ id: 'a', due: buildDueRule({ source: undefined }) }]],
    ['0.due: Unrecognized key: "documents"', [{ id: 'a', due: buildDueRule({ documents: ['Passport'] }) }]],
    ['a.guide: Unknown guide DE-tax', [{ id: 'a', guide: 'tax' }]],
    ['a.waitsFor: Unknown step DE-b', [{ id: 'a', waitsFor: ['b'] }]],
    ['a.waitsFor: The step is part of a cycle', [{ id: 'a', waitsFor: ['b'] }, { id: 'b', waitsFor: ['a'] }]],
    ['a.waitsFor: Step DE-b is in a later phase', [{ id: 'a', waitsFor: ['b'] }, { id: 'b', phase: 'settlingIn' }]],
    ['id: Duplicate a', [{ id: 'a' }, { id: 'a' }]],
  ])('is refused with "%s"', (expected, steps) => {
    expect(() => loadFiles(buildJourneyFile(...steps))).toThrow(`DE/journey.yaml: ${expected}`);
  });
});

describe('the content directory', () => {
  it.each([
    ['DE/guides/Tax ID.md', 'DE/guides/Tax ID.md: file name: '],
    ['DE/guides/tax', 'DE/guides/tax: file name: '],
    ['DE/guide/tax.md', 'DE/guide: name: '],
    ['global/guides/tax.md', 'global/guides: name: '],
    ['Germany/guides/tax.md', 'Germany: directory name: '],
  ])('is refused with the misplaced file %s', (file, expected) => {
    expect(() => loadFiles({ [file]: VALID_FILES[GUIDE_FILE] })).toThrow(expected);
  });

  it('is refused without a required file', () => {
    expect(() => loadFiles({ 'DE/glossary.yaml': null })).toThrow('DE/glossary.yaml: ENOENT');
  });

  it('has every invalid file named in one error', () => {
    expect(() => loadFiles({ 'DE/country.yaml': '', [GUIDE_FILE]: '' })).toThrow(/country\.yaml: .*\n.*registration\.md: /);
  });
});
