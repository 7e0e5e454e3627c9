import { countryPackSchema } from '../../../models/content';
import { editFile, GUIDE_FILE, loadFiles, VALID_FILES } from '../support/contentFiles';

describe('loadContent', () => {
  it('prefixes ids and references with the country code', () => {
    expect(loadFiles().packs).toMatchObject([{
      guides: [{ id: 'DE-registration', countryCode: 'DE' }],
      glossaryTerms: [{ id: 'DE-bürgeramt', guide: 'DE-registration' }],
      journeySteps: [{ id: 'DE-register', guide: 'DE-registration' }],
    }]);
  });

  it('gives a pack that the app reads unchanged', () => {
    const [pack] = loadFiles().packs;
    expect(countryPackSchema.parse(pack)).toEqual(pack);
  });

  it.each([
    ['CRLF line endings', (text) => text.replaceAll('\n', '\r\n')],
    ['CR line endings', (text) => text.replaceAll('\n', '\r')],
    ['a byte order mark', (text) => `\uFEFF${text}`],
    ['decomposed accents', (text) => text.normalize('NFD')],
    ['trailing spaces', (text) => text.replaceAll('\n', '  \n')],
    ['no-break spaces', (text) => text.replaceAll(' ', '\u00A0')],
  ])('gives the clean result for files with %s', (_description, transformText) => {
    const files = Object.entries(VALID_FILES).map(([file, text]) => [file, transformText(text)]);
    expect(loadFiles(Object.fromEntries(files))).toEqual(loadFiles());
  });

  it('ignores hidden files', () => {
    expect(loadFiles({ '.DS_Store': '', 'DE/.DS_Store': '', 'DE/guides/.DS_Store': '' })).toEqual(loadFiles());
  });

  it('ignores a comment after a keyword', () => {
    expect(loadFiles(editFile('DE/journey.yaml', 'firstDays', 'firstDays # or firstMonth'))).toEqual(loadFiles());
  });

  it('keeps a number sign in quoted text', () => {
    const [pack] = loadFiles(editFile(GUIDE_FILE, 'Register within 2 weeks.', "'Go to desk #2.'")).packs;
    expect(pack.guides[0].summary).toBe('Go to desk #2.');
  });

  it.each(['Europe/Kyiv', 'Asia/Kolkata'])('accepts the renamed time zone %s', (timeZone) => {
    const [pack] = loadFiles(editFile('DE/country.yaml', 'Europe/Berlin', timeZone)).packs;
    expect(pack.country.timeZones).toEqual([timeZone]);
  });
});
